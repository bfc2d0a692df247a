import { SPACING } from '../../Theme';

/** A vertical range in the coordinates of the scrolled content. */
export interface VerticalRange {
  top: number;
  height: number;
}

const MARGIN = SPACING.sm;

/** Returns the nearest scroll offset that shows `field`. If it cannot fit, its top is shown. */
export function getRevealOffset(viewport: VerticalRange, field: VerticalRange): number {
  const offsetShowingBottom = field.top + field.height + MARGIN - viewport.height;
  const offsetShowingTop = field.top - MARGIN;
  return Math.max(0, Math.min(offsetShowingTop, Math.max(viewport.top, offsetShowingBottom)));
}

import { SPACING } from '../../Theme';

/** A vertical range in the coordinates of the scrolled content. */
export interface VerticalRange {
  top: number;
  height: number;
}

const MARGIN = SPACING.sm;

/**
 * Returns the nearest scroll offset that shows `view`. A view that does not fit shows its end,
 * where a field's error is, as far as that keeps `anchorTop` in the viewport.
 */
export function getRevealOffset(
  viewport: VerticalRange,
  view: VerticalRange,
  anchorTop: number,
): number {
  const offsetShowingTop = view.top - MARGIN;
  const offsetShowingBottom = view.top + view.height + MARGIN - viewport.height;
  const offset = Math.max(offsetShowingBottom, Math.min(viewport.top, offsetShowingTop));
  return Math.max(0, Math.min(offset, anchorTop - MARGIN));
}

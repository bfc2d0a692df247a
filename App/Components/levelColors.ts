import type { ThresholdLevel } from '../Models/thresholdLevel';
import type { ColorName } from '../Theme';

export const LEVEL_COLORS: Record<ThresholdLevel, ColorName> = {
  normal: 'text',
  alarm: 'warning',
  trip: 'critical',
};

import type { Toast } from '../Models/Toast';
import type { ColorName } from '../Theme';
import type { IconName } from './Icon';

export type Tone = Toast['tone'];

/** A tone always has an icon as well as a color, so color is never the only signal. */
export const TONES: Record<Tone, { color: ColorName; background: ColorName; icon: IconName }> = {
  success: { color: 'success', background: 'successBackground', icon: 'check-circle' },
  info: { color: 'accent', background: 'accentBackground', icon: 'information' },
  warning: { color: 'warning', background: 'warningBackground', icon: 'alert' },
  critical: { color: 'critical', background: 'criticalBackground', icon: 'alert-octagon' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = { input: 6, control: 8, card: 12, sheet: 20 } as const;

export const SIZES = {
  header: 54,
  control: 50,
  /** Users wear gloves. */
  touchTarget: 48,
  icon: 24,
  /** Width limit of lists, forms and sheets in landscape and on a tablet. */
  maxContentWidth: 640,
} as const;

export const TRANSITION_DURATION_MS = 250;

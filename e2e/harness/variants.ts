export interface Layout {
  name: string;
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; right: number; bottom: number; left: number };
  textScale: number;
}

export interface Variant {
  name: string;
  layout: Layout;
  colorScheme: 'light' | 'dark';
}

export const PHONE_LAYOUT: Layout = {
  name: 'phone',
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, right: 0, bottom: 34, left: 0 },
  textScale: 1,
};

const LAYOUTS: Layout[] = [
  PHONE_LAYOUT,
  {
    name: 'landscape',
    viewport: { width: 844, height: 390 },
    safeAreaInsets: { top: 0, right: 47, bottom: 21, left: 47 },
    textScale: 1,
  },
  {
    name: 'narrow',
    viewport: { width: 320, height: 568 },
    safeAreaInsets: { top: 20, right: 0, bottom: 0, left: 0 },
    textScale: 1,
  },
  {
    name: 'tablet',
    viewport: { width: 820, height: 1180 },
    safeAreaInsets: { top: 24, right: 0, bottom: 20, left: 0 },
    textScale: 1,
  },
  { ...PHONE_LAYOUT, name: 'large-text', textScale: 2 },
];

const VARIANTS: Variant[] = (['light', 'dark'] as const).flatMap(colorScheme =>
  LAYOUTS.map(layout => ({
    name: `${layout.name}-${colorScheme}`,
    layout,
    colorScheme,
  })),
);

export const DEFAULT_VARIANT = VARIANTS[0];

/** Returns the variants whose name contains one of the comma-separated `SCREENSHOT_VARIANTS`. */
export function selectVariants(): Variant[] {
  const filter = process.env.SCREENSHOT_VARIANTS ?? '';
  const variants = VARIANTS.filter(({ name }) =>
    filter.split(',').some(part => name.includes(part)),
  );
  if (variants.length === 0) {
    const names = VARIANTS.map(({ name }) => name).join(', ');
    throw new Error(`SCREENSHOT_VARIANTS is "${filter}", which matches none of ${names}.`);
  }
  return variants;
}

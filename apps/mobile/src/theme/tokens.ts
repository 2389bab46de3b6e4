/** Each weight is its own font file, named after its export in `fonts.ts`. */
export const fontFamilies = {
  heading: 'BricolageGrotesque_700Bold',
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const fontSizes = {
  pageTitle: 28,
  detailTitle: 22,
  price: 20,
  cardTitle: 16,
  body: 15,
  caption: 13,
  overline: 12,
} as const;

export const lineHeights = {
  pageTitle: 32,
  detailTitle: 27,
  price: 24,
  cardTitle: 21,
  body: 22,
  caption: 18,
  overline: 16,
} as const;

export const radii = { badge: 8, control: 14, card: 18, sheet: 24, pill: 999 } as const;

export const sizes = {
  minTouchTarget: 48,
  buttonHeight: 52,
  headerHeight: 52,
  tabBarHeight: 56,
  pageGutter: 16,
} as const;

export const shadows = {
  card: '0px 1px 3px rgba(20,33,43,0.06)',
  floating: '0px 4px 12px rgba(20,33,43,0.24)',
} as const;

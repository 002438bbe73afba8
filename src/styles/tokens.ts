import type {TextStyle, ViewStyle} from 'react-native';

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32} as const;

export const radii = {input: 14, card: 18, sheet: 22, featured: 24, tabBar: 28, pill: 999} as const;

export const MIN_TOUCH_SIZE = 44;
export const TRANSITION_MS = 240;

/** Centers content on tablets and pads it on phones. */
export const contentColumn: ViewStyle = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
  paddingHorizontal: spacing.screen,
};

export const typography = {
  screenTitle: {
    fontFamily: 'Inter_800ExtraBold',
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  entryTitle: {fontFamily: 'Inter_700Bold', fontSize: 24, lineHeight: 30, letterSpacing: -0.4},
  sectionTitle: {fontFamily: 'Inter_700Bold', fontSize: 20, lineHeight: 26, letterSpacing: -0.3},
  cardTitle: {fontFamily: 'Inter_700Bold', fontSize: 17, lineHeight: 22, letterSpacing: -0.2},
  body: {fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 24},
  bodyStrong: {fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22},
  detail: {fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20},
  detailStrong: {fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20},
  caption: {fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16},
  captionStrong: {fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16},
  label: {
    fontFamily: 'Inter_700Bold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  entryBody: {fontFamily: 'Lora_400Regular', fontSize: 17, lineHeight: 27},
  quotation: {fontFamily: 'Lora_400Regular_Italic', fontSize: 16, lineHeight: 25},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

// As in the system's own text styles, titles grow less than body text, so that words stay whole.
const MAX_TITLE_MULTIPLIERS: Partial<Record<TextVariant, number>> = {
  screenTitle: 1.3,
  entryTitle: 1.4,
  sectionTitle: 1.6,
};

export function getMaxFontMultiplier(variant: TextVariant): number {
  return MAX_TITLE_MULTIPLIERS[variant] ?? 2;
}

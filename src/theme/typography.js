export const FONT_FAMILY = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 36, lineHeight: 42, letterSpacing: -0.8 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 27, letterSpacing: -0.4 },
  cardTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  bodyStrong: {
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 17,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  secondary: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  secondaryStrong: {
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.1,
  },
  // Tab, weekday and chart labels only.
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 13, lineHeight: 16 },
};

const MAX_FONT_SCALE = 2;

// As in the system's own type scale, text that is already large grows less than body text.
const MAX_FONT_SCALE_BY_VARIANT = { display: 1.2, title: 1.4, heading: 1.6, label: 1.1 };

/** Returns the largest system font scale that applies to `variant`. */
export function getMaxFontScale(variant) {
  return MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE;
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 };

export const RADIUS = { small: 12, card: 16, gradientCard: 20, sheet: 24, pill: 999 };

export const SIZE = { touchTarget: 48, button: 56, icon: 24 };

export const SHADOW = {
  card: '0 2px 8px rgba(15, 23, 42, 0.06)',
  raised: '0 0 16px rgba(15, 23, 42, 0.14)',
};

export const PROGRESS_ANIMATION_MS = 400;

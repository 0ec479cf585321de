export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { input: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const SCREEN_MARGIN = 16;
export const CARD_PADDING = 14;
export const MIN_TOUCH_SIZE = 44;

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADII = { control: 12, button: 14, card: 16, round: 999 };
export const ICON_SIZES = { sm: 14, md: 22, lg: 32, xl: 64 };
export const FLAG_SIZES = { xs: 22, sm: 30, md: 44, lg: 64, xl: 88 };
export const TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const HEADER_HEIGHT = 56;
export const DISABLED_OPACITY = 0.45;
export const TRANSITION_MS = 240;

export type Spacing = keyof typeof SPACING;

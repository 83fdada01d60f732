export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = { control: 12, card: 16, key: 20, panel: 24, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;
export const TOOLBAR_HEIGHT = 56;
/** Width of the centred column on a tablet. */
export const MAX_CONTENT_WIDTH = 560;
/** Windows below this height use tighter spacing. */
export const COMPACT_WINDOW_HEIGHT = 700;

export const SCREEN_MARGIN = 16;
/** The vertical gap between the cards of a screen. */
export const CARD_GAP = 10;
export const CARD_PADDING = 16;
export const TILE_GAP = 8;
export const MIN_TOUCH_SIZE = 44;

export const RADIUS = { control: 12, card: 14, dialog: 20, pill: 999 };

export const SCREEN_PADDING = 16;
export const MIN_TARGET_SIZE = 44;
export const PRIMARY_BUTTON_HEIGHT = 56;
export const RADII = { control: 12, card: 16, key: 16, sheet: 24, pill: 999 } as const;

/** Maximum content widths on tablets and landscape phones. */
export const COLUMN_WIDTH = 640;
export const GRID_WIDTH = 1040;

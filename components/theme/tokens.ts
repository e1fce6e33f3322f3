export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 8, md: 12 } as const;

export type SpacingToken = keyof typeof SPACING;

/** Sized for wet hands. */
export const TOUCH_TARGET = 56;
export const MIN_TOUCH_TARGET = 48;

export const BORDER_WIDTH = 2;

/** The repeating pattern of the tile strip. */
export const TILE_OPACITIES = [
  0.85, 0.35, 0.55, 0.35, 0.85, 0.55, 0.35, 0.35, 0.85, 0.35, 0.35, 0.55,
];

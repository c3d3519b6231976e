// The in-app logo and scripts/generateIcons.ts both draw from these values. Regenerate the icons after a change.

/** Side of the square viewBox. */
export const MARK_SIZE = 100;

/** Stroked with round joins, not filled. */
export const MARK_PLATE_PATH = 'M10 9H90V51L50 91L10 51Z';
export const MARK_PLATE_STROKE_WIDTH = 8;

/** Radius of the stroke's center line. Every lamp is stroked, and a lit lamp is also filled. */
export const MARK_LAMP_RADIUS = 6;
export const MARK_LAMP_STROKE_WIDTH = 3.5;

export const MARK_LAMPS: { x: number; y: number; isLit: boolean }[] = [
    { x: 30, y: 37, isLit: true },
    { x: 50, y: 37, isLit: true },
    { x: 70, y: 37, isLit: false },
];

export const SPACE = { page: 20, card: 16, gap: 12, tight: 8, hair: 4 };

export const RADIUS = { row: 12, panel: 16, chip: 20 };

/** The smallest side of anything that can be tapped. */
export const TOUCH = 44;

/** Keeps lines readable on a tablet. */
export const PAGE_WIDTH = 640;

export const WALL_GAP = 10;
/** The width over the height at which a court's text is largest. */
const COURT_ASPECT_RATIO = 2.6;

export interface Size {
  width: number;
  height: number;
}

/** Chooses the column count that gives the largest text with every court on screen. */
export function computeCourtGrid(courtCount: number, area: Size): Size & { fontSize: number } {
  const grids = Array.from({ length: courtCount }, (_, index) => {
    const columnCount = index + 1;
    const rowCount = Math.ceil(courtCount / columnCount);
    const width = Math.floor((area.width - WALL_GAP * (columnCount - 1)) / columnCount);
    const height = Math.floor((area.height - WALL_GAP * (rowCount - 1)) / rowCount);
    return { width, height, fontSize: Math.min(width / COURT_ASPECT_RATIO, height) / 6.4 };
  });
  return grids.reduce((best, grid) => (grid.fontSize > best.fontSize ? grid : best));
}

import { computeCourtGrid, WALL_GAP } from './wallLayout';

const COURT_COUNTS = Array.from({ length: 20 }, (_, index) => index + 1);

/** How many items of `itemLength` fit in `length` with a gap between them. */
const countFittingItems = (length: number, itemLength: number) =>
  Math.floor((length + WALL_GAP) / (itemLength + WALL_GAP));

test.each([
  ['a small phone', { width: 300, height: 340 }],
  ['a tablet in portrait', { width: 800, height: 790 }],
  ['a tablet in landscape', { width: 825.2, height: 750 }],
  ['a television', { width: 1358, height: 1010 }],
])('1 to 20 courts fit on %s', (_description, area) => {
  const overflowingCounts = COURT_COUNTS.filter((courtCount) => {
    const { width, height } = computeCourtGrid(courtCount, area);
    const cellCount = countFittingItems(area.width, width) * countFittingItems(area.height, height);
    return cellCount < courtCount;
  });
  expect(overflowingCounts).toEqual([]);
});

test('4 courts on a tablet form two rows of two', () => {
  expect(computeCourtGrid(4, { width: 830, height: 610 })).toMatchObject({
    width: 410,
    height: 300,
  });
});

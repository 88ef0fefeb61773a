/** Lets the screen draw, or rejects if the work is no longer wanted. */
export type Breathe = () => Promise<void>;

const ROWS_PER_SLICE = 500;

/** Works through a long list without freezing the screen. */
export const inSlices = async <Item, Result>(
  items: Item[],
  breathe: Breathe,
  work: (item: Item) => Result,
) => {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += ROWS_PER_SLICE) {
    if (start > 0) await breathe();
    results.push(...items.slice(start, start + ROWS_PER_SLICE).map(work));
  }
  return results;
};

/** Lets the screen draw, or rejects if the work is no longer wanted. */
export type Breathe = () => Promise<void>;

const SLICE_MS = 40;

/** Works through a long list without freezing the screen. */
export const inSlices = async <Item, Result>(
  items: Item[],
  breathe: Breathe,
  work: (item: Item) => Result,
) => {
  const results: Result[] = [];
  let startedAt = performance.now();
  for (const item of items) {
    results.push(work(item));
    if (performance.now() - startedAt < SLICE_MS) continue;
    await breathe();
    startedAt = performance.now();
  }
  return results;
};

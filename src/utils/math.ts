export const sumOf = <Item>(items: Item[], valueOf: (item: Item) => number) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

/** `amount × part ÷ whole`, none of them negative. */
export type Share = [amount: number, part: number, whole: number];

/** Adds the shares as exact fractions, then rounds once, half up. */
export const sumOfShares = (shares: Share[]) => {
  let [top, bottom] = [0n, 1n];
  for (const [amount, part, whole] of shares) {
    if (part === 0 || whole === 0) continue;
    top = top * BigInt(whole) + BigInt(amount) * BigInt(part) * bottom;
    bottom *= BigInt(whole);
  }
  return Number((2n * top + bottom) / (2n * bottom));
};

export const share = (...one: Share) => sumOfShares([one]);

/** Rounds half up. */
export const median = (values: number[]) => {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  const low = sorted[Math.floor(middle)] ?? 0;
  const high = sorted[Math.ceil(middle)] ?? 0;
  return Math.round((low + high) / 2);
};

export const clamp = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

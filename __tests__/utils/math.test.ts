import { median, share, sumOfShares } from '../../src/utils/math';

test('a share rounds half up', () => {
  expect([share(1, 1, 2), share(5, 1, 2), share(1, 49, 100)]).toEqual([
    1, 3, 0,
  ]);
});

test('a share of nothing is nothing', () => {
  expect(share(100, 5, 0)).toBe(0);
});

test('shares are added before they are rounded', () => {
  expect(
    sumOfShares([
      [1, 1, 3],
      [1, 1, 3],
    ]),
  ).toBe(1);
  expect(
    sumOfShares([
      [1, 1, 2],
      [1, 1, 2],
    ]),
  ).toBe(1);
});

test('a share is exact where a float is not', () => {
  // (n − 1) × (n ÷ 2 − 1) ÷ n is just over a half, and with n ÷ 2 + 1 just under.
  const n = 1e12;
  expect(share(n - 1, n / 2 - 1, n)).toBe(n / 2 - 1);
  expect(share(n - 1, n / 2 + 1, n)).toBe(n / 2);
});

test.each([
  [[14, 21], 18],
  [[14, 15], 15],
  [[100, 7, 14], 14],
  [[9, 10, 100, 2], 10],
])('the median of %j is %d', (values, expected) => {
  expect(median(values)).toBe(expected);
});

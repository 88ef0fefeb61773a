export const LIMITS = {
  nameLength: 60,
  noteLength: 1000,
  visitsPerEntry: 999,
  photosPerVisit: 5,
  /** In whole units of a currency; currencies.ts has the exceptions. */
  money: 1_000_000,
  earliestDay: '1990-01-01',
  latestDay: '2099-12-31',
  leadDays: 30,
  repeatWeeks: 52,
  reminderDays: 30,

  rows: 100_000,
  photos: 6000,
  bundleBytes: 2_000_000_000,
  bundleRowBytes: 64 * 1024 * 1024,
  // Below the bundle's limits by more than its overhead, so all data can be restored.
  storedRowBytes: 63 * 1024 * 1024,
  storedPhotoBytes: 1_900_000_000,

  sheetBytes: 5_000_000,
  sheetRows: 25_000,
};

/** A receipt's small print is still legible at this size and JPEG quality. */
export const PHOTO_IMPORT = { longestSide: 2000, quality: 0.7 } as const;

/** For work whose failure costs nothing, because it is tried again later. */
export const quietly = (work: Promise<unknown>): Promise<void> =>
  work.then(
    () => {},
    () => {},
  );

/** Runs the work at the first call and shares its result. A failure is tried afresh. */
export const once = <Result>(work: () => Promise<Result>) => {
  let result: Promise<Result> | null = null;
  return () =>
    (result ??= work().catch(error => {
      result = null;
      throw error;
    }));
};

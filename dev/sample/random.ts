const MODULUS = 2 ** 31 - 1;

/** Park and Miller's generator, so that a sample is the same each time. */
export const createRandom = (seed = 2027) => {
  const below = (limit: number) => {
    seed = (seed * 48271) % MODULUS;
    return Math.floor((seed / MODULUS) * limit);
  };
  return {
    below,
    id: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
        below(16).toString(16),
      ),
  };
};

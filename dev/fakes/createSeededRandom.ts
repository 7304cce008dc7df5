const UINT32_RANGE = 2 ** 32;

/** Returns a generator of numbers in [0, 1): a Weyl sequence passed through an integer hash. */
export function createSeededRandom(seed: number): () => number {
  let counter = seed;
  return () => {
    counter = (counter + 0x9e3779b9) | 0;
    let hash = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / UINT32_RANGE;
  };
}

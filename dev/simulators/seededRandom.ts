/** Maps integers to an evenly spread value in [0, 1), the same for the same inputs. */
export function hashToUnitInterval(...inputs: number[]): number {
  let hash = 0x9e3779b9;
  for (const input of inputs) {
    hash = Math.imul(hash ^ input, 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    hash ^= hash >>> 16;
  }
  return (hash >>> 0) / 2 ** 32;
}

export function createSeededRandom(seed: number): () => number {
  let callCount = 0;
  return () => hashToUnitInterval(seed, callCount++);
}

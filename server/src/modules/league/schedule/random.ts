export interface Random {
  /** A number in [0, 1). */
  getFraction: () => number;
  /** An integer in [0, count). */
  getIndex: (count: number) => number;
}

/** A seeded generator (Mulberry32). Equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  let state = seed;
  const getFraction = () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
  return { getFraction, getIndex: (count) => Math.floor(getFraction() * count) };
}

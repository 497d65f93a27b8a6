const MODULUS = 2 ** 32;
const MULTIPLIER = 1_664_525;
const INCREMENT = 1_013_904_223;

export type Random = ReturnType<typeof createRandom>;

/** A linear congruential generator: the same `seed` gives the same sequence. */
export function createRandom(seed: number) {
  let state = Math.abs(Math.trunc(seed)) % MODULUS;

  function drawUniform(min = 0, max = 1): number {
    state = (state * MULTIPLIER + INCREMENT) % MODULUS;
    return min + ((max - min) * state) / MODULUS;
  }

  /** Uses the Box-Muller transform. The mean is 0. */
  function drawNormal(standardDeviation: number): number {
    const radius = Math.sqrt(-2 * Math.log(1 - drawUniform()));
    return standardDeviation * radius * Math.cos(drawUniform(0, 2 * Math.PI));
  }

  // The first value is nearly the same for adjacent seeds.
  drawUniform();
  return {drawUniform, drawNormal};
}

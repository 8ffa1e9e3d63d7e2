import fc from 'fast-check';

const VALUE_COUNT = 2000;

/** Returns functions that draw from one repeatable sequence. */
export function createRandom(seed) {
  const values = fc.sample(fc.noBias(fc.nat()), {seed, numRuns: VALUE_COUNT});
  let drawCount = 0;

  function drawInteger(upperBound) {
    drawCount += 1;
    return values[drawCount % VALUE_COUNT] % upperBound;
  }

  /** Returns undefined for an empty list. */
  function pickItem(items) {
    return items[drawInteger(items.length)];
  }

  /** `weights` maps each key to how many times as likely it is. */
  function pickKey(weights) {
    return pickItem(
      Object.entries(weights).flatMap(([key, weight]) =>
        Array(weight).fill(key),
      ),
    );
  }

  return {drawInteger, pickItem, pickKey};
}

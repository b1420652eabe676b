/** A seeded generator (Park–Miller), so that the same `seed` always gives the same values. */
export function createRandom(seed) {
  const modulus = 2_147_483_647;
  let state = (seed * 16_807 + 12_345) % modulus;

  function getFraction() {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }

  const getHexDigits = () =>
    (0x1_0000_0000 + Math.floor(getFraction() * 0xffffffff)).toString(16).slice(1);

  return {
    getFraction,
    isDrawn: (probability) => getFraction() < probability,
    pickItem: (items) => items[Math.floor(getFraction() * items.length)],
    getNormal: (mean, standardDeviation) =>
      mean +
      standardDeviation *
        Math.sqrt(-2 * Math.log(getFraction())) *
        Math.cos(2 * Math.PI * getFraction()),
    createId: () =>
      [getHexDigits(), getHexDigits(), getHexDigits(), getHexDigits()]
        .join('')
        .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/, '$1-$2-4$3-8$4-$5'),
  };
}

const MODULUS = 2147483647;

/** A seeded Park–Miller generator. */
export function createRandom(seed) {
  // Scrambled, because neighbouring seeds would otherwise start alike.
  let state = ((seed * seed * 7919 + seed * 104729) % (MODULUS - 1)) + 1;
  function getFraction() {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  }
  const getInteger = limit => Math.floor(getFraction() * limit);
  return {
    getInteger,
    isTrue: probability => getFraction() < probability,
    pickItem: items => items[getInteger(items.length)],
  };
}

// Half servings are offered up to this count, and whole servings beyond it.
const MAX_COUNT_WITH_HALVES = 2;

/** Returns the serving of `food` that `grams` equals or is a multiple of, or else its first. */
export function findServing({ servings }, grams) {
  return (
    servings.find((serving) => serving.grams === grams) ??
    servings.find((serving) => grams % serving.grams === 0) ??
    servings[0]
  );
}

/** Returns the nearest whole or half number of `serving` below and above `grams`, in grams. */
export function getAdjacentGrams(serving, grams) {
  const count = grams / serving.grams;
  const downStepGrams = count > MAX_COUNT_WITH_HALVES ? serving.grams : serving.grams / 2;
  const upStepGrams = count >= MAX_COUNT_WITH_HALVES ? serving.grams : serving.grams / 2;
  return {
    smallerGrams: (Math.ceil(grams / downStepGrams) - 1) * downStepGrams,
    largerGrams: (Math.floor(grams / upStepGrams) + 1) * upStepGrams,
  };
}

import fc from 'fast-check';

const SEED_COUNT = Number(process.env.FAULT_SEED_COUNT ?? 4);

export const SEEDS = Array.from(
  { length: SEED_COUNT },
  (_, index) => index + 1,
);

/** Returns a number from 1 to `operationCount` that depends only on `seed`. */
export function pickOperationNumber(seed, operationCount) {
  const numbers = fc.integer({ min: 1, max: operationCount });
  return fc.sample(numbers, { seed, numRuns: 1, unbiased: true })[0];
}

/** The seed of every randomized test. Failures print it; `TEST_SEED` tries or replays another. */
export const SEED = Number(process.env.TEST_SEED ?? 1);

/** `TEST_RUNS` replaces the short default of every randomized test. */
export function getRunCount(defaultCount) {
  return Number(process.env.TEST_RUNS ?? defaultCount);
}

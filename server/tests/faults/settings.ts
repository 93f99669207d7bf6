import fc from 'fast-check';

export const FAULT_SEED = Number(process.env.FAULT_SEED ?? 1);
/** Multiplies the number of faults and generated inputs. */
const FAULT_SCALE = Number(process.env.FAULT_SCALE ?? 1);
export const FAULT_TEST_OPTIONS = { timeout: 120_000 * FAULT_SCALE };

export function sampleValues<Value>(
  arbitrary: fc.Arbitrary<Value>,
  count: number,
  seedOffset = 0,
): Value[] {
  return fc.sample(arbitrary, {
    seed: FAULT_SEED + seedOffset,
    numRuns: count * FAULT_SCALE,
    unbiased: true,
  });
}

export const BANDS = 4;

const ROUND_STEPS = [1, 2, 3, 4, 5, 6, 8, 10];

/** The jobs that one band of the chart stands for: a round whole number that fits the highest count. */
export function bandStep(highest: number): number {
  const least = Math.max(1, Math.ceil(highest / BANDS));
  const magnitude = 10 ** (String(least).length - 1);
  return (
    (ROUND_STEPS.find(step => step * magnitude >= least) ?? 10) * magnitude
  );
}

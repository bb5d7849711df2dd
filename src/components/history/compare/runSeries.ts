/** Skips the first series color: in a comparison, green means "better". */
export function getRunSeriesIndex(runIndex: number): number {
  return runIndex + 1;
}

const ROUND_STEPS = [1, 2, 3, 4, 5, 6, 8, 10];

/** The top of an axis that holds `highest` in `sections` equal, round steps, none finer than `finest`. */
export function axisTop(highest: number, sections: number, finest = 1): number {
  const needed = Math.max(finest, highest / sections);
  const magnitude = 10 ** Math.floor(Math.log10(needed));
  return (ROUND_STEPS.find((step) => step * magnitude >= needed) ?? 10) * magnitude * sections;
}

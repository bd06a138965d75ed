const ROUND_STEPS = [1, 2, 5, 10];

/** Two to five round values that span the data: 78.4 to 82.1 gives 78, 80, 82, 84. */
export function roundTicks(lowest: number, highest: number, smallestStep: number): number[] {
  const rough = Math.max(smallestStep, (highest - lowest) / 3);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * (ROUND_STEPS.find((each) => each * magnitude >= rough) ?? 10);
  const first = Math.floor(lowest / step);
  const last = Math.max(first + 1, Math.ceil(highest / step));
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}

const LETTER_WIDTH = 6.6;

export const widestOf = (labels: readonly string[]): number =>
  Math.max(0, ...labels.map(({ length }) => length)) * LETTER_WIDTH;

export interface AxisTick {
  at: number;
  text: string;
}

/** The drawing area and its scales. */
export interface PlotFrame {
  width: number;
  height: number;
  padding: { top: number; right: number; bottom: number; left: number };
  domain: { x: [number, number]; y: [number, number] };
  xTicks: readonly AxisTick[];
  yTicks: readonly AxisTick[];
}

import { mean } from 'jstat';
import type { TimelinePoint } from '../../benchmark/analysis/buildTimeline';

/** Maps a time and a value to the coordinates of a plot. */
export interface PlotScale {
  getX(timeMs: number): number;
  getY(value: number): number;
}

/** Rounds up to a value of 2 or more whose half is also a round integer. */
export function getAxisMax(maxValue: number): number {
  const half = Math.max(maxValue / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const step = Math.max(magnitude / 2, 1);
  return Math.ceil(half / step) * step * 2;
}

/** Groups `points` by whole x coordinate, so that a long run draws no more than the plot can show. */
function groupByColumn(points: TimelinePoint[], { getX }: PlotScale) {
  const columns: { x: number; values: number[] }[] = [];
  for (const { timeMs, value } of points) {
    const x = Math.round(getX(timeMs));
    const lastColumn = columns[columns.length - 1];
    if (lastColumn?.x === x) {
      lastColumn.values.push(value);
    } else {
      columns.push({ x, values: [value] });
    }
  }
  return columns;
}

/** Joins the mean of each column with straight lines. The closing stub makes a single point visible. */
export function buildLinePath(points: TimelinePoint[], scale: PlotScale) {
  const coordinates = groupByColumn(points, scale).map(
    ({ x, values }) => `${x} ${scale.getY(mean(values)).toFixed(1)}`,
  );
  return `M${coordinates.join('L')}h0.1`;
}

/**
 * Draws the peak of each column as steps that start and end at zero. A point is
 * the peak since the point before it, so a slope would show values that never occurred.
 */
export function buildStepPath(points: TimelinePoint[], scale: PlotScale) {
  const columns = groupByColumn(points, scale);
  const steps = columns.map(
    ({ x, values }) => `V${Math.round(scale.getY(Math.max(...values)))}H${x}`,
  );
  const zeroY = scale.getY(0);
  return `M${columns[0]?.x ?? 0} ${zeroY}${steps.join('')}V${zeroY}`;
}

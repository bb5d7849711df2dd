import {
  buildLinePath,
  buildStepPath,
  getAxisMax,
} from '../../../src/components/charts/timelineGeometry';

const SCALE = {
  getX: (timeMs: number) => timeMs / 1000,
  getY: (value: number) => value,
};
const POINTS = [
  { timeMs: 0, value: 10 },
  { timeMs: 100, value: 30 },
  { timeMs: 60_000, value: 5 },
];

test.each([
  [0.4, 2],
  [41.9, 50],
  [2613, 3000],
])('the axis for %d ends at %d', (maxValue, axisMax) => {
  expect(getAxisMax(maxValue)).toBe(axisMax);
});

test('a line passes through the mean of each column', () => {
  expect(buildLinePath(POINTS, SCALE)).toBe('M0 20.0L60 5.0h0.1');
});

test('steps keep the peak of a column and do not slope across a cooldown', () => {
  expect(buildStepPath(POINTS, SCALE)).toBe('M0 0V30H0V5H60V0');
});

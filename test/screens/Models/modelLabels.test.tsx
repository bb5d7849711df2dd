import {
  formatModelState,
  formatModelSummary,
} from '../../../src/components/models/modelLabels';
import { buildModel } from '../../support/records';

const MODEL = buildModel({ state: 'downloading' });
const ACTIVITY = {
  phase: 'downloading',
  receivedBytes: 546e6,
  totalBytes: 1.3e9,
  bytesPerSec: 18e6,
  remainingMs: 42_000,
} as const;

test('a download states its bytes, rate and time left', () => {
  expect(formatModelSummary(MODEL, ACTIVITY).replace(/\s/g, ' ')).toBe(
    '546 MB of 1.3 GB · 18 MB/s · 42 s left',
  );
});

test('a summary can wrap only between its details', () => {
  expect(formatModelSummary(MODEL, ACTIVITY).split(' ')).toHaveLength(3);
});

test('an unfinished download never reads 100%', () => {
  expect(
    formatModelState(MODEL, { ...ACTIVITY, receivedBytes: 1.3e9 - 1 }),
  ).toBe('Downloading 99%');
});

test('a download of unknown size has no percentage', () => {
  expect(formatModelState(MODEL, { ...ACTIVITY, totalBytes: null })).toBe(
    'Downloading',
  );
});

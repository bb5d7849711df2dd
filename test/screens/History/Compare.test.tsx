import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getRunKey } from '../../../src/storage/keys';
import type { RunDetail } from '../../../src/stores/history/historyState';
import type { TargetResult } from '../../../src/types/result';
import { FIRST_PLAN, MODEL } from '../../storage/storageHarness';
import { buildModel, buildRunDetail } from '../../support/records';
import { setWindowWidth } from '../../support/modelScreens';
import { pressButton } from '../../support/renderApp';
import { openHistory, selectRuns } from './historyScenario';

const BIRCH = buildModel({ displayName: 'Birch 3B' });

beforeEach(() => setWindowWidth(390));

function buildRunOnDay(
  day: number,
  result: Partial<TargetResult> = {},
  models = [MODEL],
): RunDetail {
  return buildRunDetail({
    plan: { ...FIRST_PLAN, targetIds: models.map(model => model.id) },
    models,
    run: { startedAt: `2026-01-0${day}T12:00:00.000Z` },
    getResultOverrides: () => result,
  });
}

async function openCompare(runs: RunDetail[]) {
  const services = await openHistory(runs);
  await selectRuns(runs.length);
  await pressButton('Compare');
  await screen.findByRole('button', { name: MODEL.displayName });
  return services;
}

const FASTER_LOAD_RUNS = [
  buildRunOnDay(1, { loadMs: 1000 }),
  buildRunOnDay(2, { loadMs: 500 }),
];

test('the table shows the signed change against the oldest run', async () => {
  await openCompare(FASTER_LOAD_RUNS);
  expect(
    screen.getByLabelText('Load, ms: run A 1,000; run B 500, −50%, better'),
  ).toBeOnTheScreen();
});

test('choosing another baseline reverses the change', async () => {
  await openCompare(FASTER_LOAD_RUNS);
  fireEvent.press(screen.getByRole('radio', { name: /^B · First/ }));
  expect(
    await screen.findByLabelText(
      'Load, ms: run A 1,000, +100%, worse; run B 500',
    ),
  ).toBeOnTheScreen();
});

test('a tab switches the chart to its metric', async () => {
  await openCompare(FASTER_LOAD_RUNS);
  fireEvent.press(screen.getByRole('tab', { name: 'Load' }));
  expect(
    await screen.findByLabelText(
      'Aster 1B: run A load 1,000 milliseconds, run B load 500 milliseconds, −50%, better',
    ),
  ).toBeOnTheScreen();
});

test('each of four runs has its own change', async () => {
  await openCompare(
    [1000, 500, 1010, 2000].map((loadMs, index) =>
      buildRunOnDay(index + 1, { loadMs }),
    ),
  );
  expect(
    screen.getByLabelText(
      'Load, ms: run A 1,000; run B 500, −50%, better; run C 1,010, same; run D 2,000, +100%, worse',
    ),
  ).toBeOnTheScreen();
});

test('a target that only one run has stays visible', async () => {
  await openCompare([buildRunOnDay(1), buildRunOnDay(2, {}, [MODEL, BIRCH])]);
  expect(
    screen.getByLabelText(/^Birch 3B: run A not in this run, run B speed 40/),
  ).toBeOnTheScreen();
});

test('a failed target shows its error', async () => {
  const failure = { status: 'failed', error: 'Not enough memory.' } as const;
  await openCompare([buildRunOnDay(1), buildRunOnDay(2, failure)]);
  expect(screen.getByText('Failed. Not enough memory.')).toBeOnTheScreen();
});

test('a failure that two runs share is stated once', async () => {
  const failure = { status: 'failed', error: 'Not enough memory.' } as const;
  await openCompare([buildRunOnDay(1, failure), buildRunOnDay(2, failure)]);
  expect(screen.getAllByText('Failed. Not enough memory.')).toHaveLength(1);
});

test('a target that failed in the baseline says why it has no changes', async () => {
  const failure = { status: 'failed', error: 'Not enough memory.' } as const;
  await openCompare([
    buildRunOnDay(1, failure),
    buildRunOnDay(2),
    buildRunOnDay(3),
  ]);
  expect(screen.getByText(/^Choose another baseline/)).toBeOnTheScreen();
});

test('a changed setting is listed with both values', async () => {
  const longContextModel = { ...MODEL, contextLength: 8192 };
  await openCompare([
    buildRunOnDay(1),
    buildRunOnDay(2, {}, [longContextModel]),
  ]);
  await pressButton('What differs, Context length of Aster 1B');
  expect(await screen.findByText('2,048')).toBeOnTheScreen();
  expect(screen.getByText('8,192')).toBeOnTheScreen();
});

test('the compared runs are exported together, newest first', async () => {
  const { files, shareSheet } = await openCompare(FASTER_LOAD_RUNS);
  await pressButton('Export compared runs');
  await pressButton(/^JSON/);
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  expect(
    shareSheet.sharedFiles.map(({ path }) => JSON.parse(files.readText(path))),
  ).toMatchObject([{ runs: [...FASTER_LOAD_RUNS].reverse() }]);
});

test('a run that has become unreadable leaves nothing to compare', async () => {
  const unreadable = buildRunOnDay(2);
  const { storage } = await openHistory([buildRunOnDay(1), unreadable]);
  await selectRuns(2);
  storage.entries.set(getRunKey(unreadable.run.id), '{');
  await pressButton('Compare');
  expect(await screen.findByText('Nothing to compare')).toBeOnTheScreen();
});

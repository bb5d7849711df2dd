import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { BackHandler, FlatList } from 'react-native';
import { parseCsv } from '../../benchmark/export/exportHarness';
import {
  buildRunAt,
  buildRuns,
  FIRST_PLAN,
  getIdsNewestFirst,
} from '../../storage/storageHarness';
import { setWindowWidth } from '../../support/modelScreens';
import { pressButton } from '../../support/renderApp';
import { launchWithRuns, openHistory, selectRuns } from './historyScenario';

const RUN_ROW = /, Completed, /;

beforeEach(() => setWindowWidth(390));

async function waitForRowCount(rowCount: number) {
  // A failing `toHaveLength` would print every element on each poll, which takes seconds.
  const countRows = () => screen.queryAllByRole('checkbox').length;
  await waitFor(() => expect(countRows()).toBe(rowCount));
}

async function filterByPlan(name: RegExp) {
  await pressButton(/^Filter by plan/);
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function confirmDeletion(title: string) {
  await screen.findByText(title);
  // The dialog is rendered after the screen, which can have a Delete button too.
  const buttons = screen.getAllByRole('button', { name: 'Delete' });
  fireEvent.press(buttons.at(-1)!);
}

async function requestDeletionOfNewestRun() {
  const [row] = await screen.findAllByRole('button', { name: RUN_ROW });
  fireEvent(row!, 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

test('an empty history says what will appear', async () => {
  await openHistory([]);
  expect(await screen.findByText('No runs yet')).toBeOnTheScreen();
});

test('runs are grouped under one heading for each day', async () => {
  const days = [subDays(new Date(), 1), new Date(), new Date()];
  await openHistory(
    days.map(day =>
      buildRunAt(0, FIRST_PLAN, { startedAt: day.toISOString() }),
    ),
  );
  await waitForRowCount(3);
  const headings = screen.getAllByRole('heading', { name: /day$/ });
  expect(headings.map(heading => heading.props.children)).toEqual([
    'Today',
    'Yesterday',
  ]);
});

test('a row states its status and why the run stopped', async () => {
  await openHistory([
    buildRunAt(0, FIRST_PLAN, { status: 'failed', stopReason: 'thermal' }),
  ]);
  expect(
    await screen.findByRole('button', {
      name: /^First, Failed, .* · Stopped early: device too hot$/,
    }),
  ).toBeOnTheScreen();
});

test('a row opens its results', async () => {
  await openHistory(buildRuns(1));
  await pressButton(RUN_ROW);
  expect(
    await screen.findByRole('button', { name: 'Run again' }),
  ).toBeOnTheScreen();
});

test('reaching the end of the list loads the next page', async () => {
  await openHistory(buildRuns(25));
  const list = await screen.findByLabelText('Saved runs');
  const countLoadedRuns = () =>
    screen.UNSAFE_getByType(FlatList).props.data.length;
  await waitFor(() => expect(countLoadedRuns()).toBe(20));
  fireEvent(list, 'endReached');
  await waitFor(() => expect(countLoadedRuns()).toBe(25));
});

test('the filter offers a deleted plan and lists only its runs', async () => {
  await openHistory(buildRuns(5));
  await filterByPlan(/^Second, 2 runs · Deleted plan$/);
  await waitForRowCount(2);
});

test("deleting the filtered plan's last run lists all plans again", async () => {
  await openHistory(buildRuns(3));
  await filterByPlan(/^Second/);
  await waitForRowCount(1);
  await requestDeletionOfNewestRun();
  await confirmDeletion('Delete this run?');
  await waitForRowCount(2);
});

test('selected runs are deleted together after a confirmation', async () => {
  await openHistory(buildRuns(3));
  await selectRuns(2);
  await pressButton('Delete');
  await confirmDeletion('Delete 2 runs?');
  await waitForRowCount(1);
});

test('a failed deletion shows the error and keeps the run', async () => {
  const { storage } = await openHistory(buildRuns(1));
  storage.setMany = () => Promise.reject(new Error('Disk full'));
  await requestDeletionOfNewestRun();
  await confirmDeletion('Delete this run?');
  await screen.findByText('Disk full');
  await pressButton('OK');
  await waitForRowCount(1);
});

test.each([1, 5])('Compare is disabled with %i selected', async count => {
  await openHistory(buildRuns(5));
  await selectRuns(count);
  expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
});

test('Android Back ends the selection and stays on History', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openHistory(buildRuns(2));
  const pressBack = addListener.mock.calls.at(-1)?.[1];
  await selectRuns(2);
  act(() => {
    pressBack?.({ type: 'hardwareBackPress', timeStamp: 0 });
  });
  expect(
    await screen.findByRole('heading', { name: 'History' }),
  ).toBeOnTheScreen();
});

test('a row toggles its selection while a run is selected', async () => {
  await openHistory(buildRuns(2));
  await selectRuns(1);
  fireEvent.press(screen.getAllByRole('button', { name: RUN_ROW })[1]!);
  expect(
    await screen.findByRole('heading', { name: '2 selected' }),
  ).toBeOnTheScreen();
});

test('a run that starts from a screen above closes History despite its selection', async () => {
  setWindowWidth(1180);
  await openHistory(buildRuns(1));
  await selectRuns(1);
  await pressButton(/^Open full results/);
  await pressButton('Run again');
  await screen.findByRole('button', { name: 'Cancel' });
  expect(
    screen.queryByText('1 selected', { includeHiddenElements: true }),
  ).toBeNull();
  await screen.findByRole('heading', { name: 'Timing' });
});

test('a failed read can be retried', async () => {
  const { storage } = await launchWithRuns(buildRuns(2));
  const getMany = jest.spyOn(storage, 'getMany');
  getMany.mockRejectedValue(new Error('Read failed'));
  await pressButton('History');
  await screen.findByText("Couldn't load the runs");
  getMany.mockRestore();
  await pressButton('Try again');
  await waitForRowCount(2);
});

test('a refund locks an open History', async () => {
  const { billing } = await openHistory(buildRuns(1));
  await waitForRowCount(1);
  billing.refundPurchase();
  expect(
    await screen.findByText('History is part of Premium'),
  ).toBeOnTheScreen();
});

test('export covers only the selected runs', async () => {
  const details = buildRuns(3);
  const { files, shareSheet } = await openHistory(details);
  await selectRuns(2);
  await pressButton('Export selected runs');
  await pressButton(/^CSV/);
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  const rows = shareSheet.sharedFiles.flatMap(({ path }) =>
    parseCsv(files.readText(path)),
  );
  expect([...new Set(rows.map(row => row.run_id))]).toEqual(
    getIdsNewestFirst(details).slice(0, 2),
  );
});

test('a failed export shows the error', async () => {
  const { files } = await openHistory(buildRuns(1));
  files.appendText = () => Promise.reject(new Error('Disk full'));
  await pressButton('Export listed runs');
  await pressButton(/^JSON/);
  expect(await screen.findByText("Couldn't export")).toBeOnTheScreen();
});

test('a wide window compares the selected runs beside the list', async () => {
  setWindowWidth(1180);
  await openHistory(buildRuns(2));
  await selectRuns(2);
  expect(await screen.findByRole('tab', { name: 'Speed' })).toBeOnTheScreen();
});

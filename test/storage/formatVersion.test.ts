import { NewerFormatError } from '../../src/storage/formatVersion';
import { FORMAT_VERSION_KEY, RUN_OVERVIEW_KEY } from '../../src/storage/keys';
import { DEFAULT_PREFERENCES } from '../../src/types/preferences';
import type { Repositories } from '../../src/types/repositories';
import { buildRunAt, createHarness, MODEL } from './storageHarness';

const NEWER_ENTRIES = new Map([
  [FORMAT_VERSION_KEY, '2'],
  [RUN_OVERVIEW_KEY, '{"unknownField":true}'],
]);

const OPERATIONS: [string, (repositories: Repositories) => Promise<unknown>][] =
  [
    ['opening', ({ openStorage }) => openStorage()],
    ['saving a model', ({ models }) => models.saveItems([MODEL])],
    ['saving a run', ({ runs }) => runs.saveRun(buildRunAt(0).run)],
    [
      'saving preferences',
      ({ preferences }) => preferences.saveValue(DEFAULT_PREFERENCES),
    ],
    ['rebuilding an index', ({ runs }) => runs.getOverview()],
    ['deleting all records', ({ deleteAllRecords }) => deleteAllRecords()],
  ];

test('opening empty storage stores format version 1', async () => {
  const { openStorage, entries } = createHarness();
  await openStorage();
  expect([...entries]).toEqual([[FORMAT_VERSION_KEY, '1']]);
});

test.each(OPERATIONS)(
  '%s is refused for a newer format and changes nothing',
  async (_, runOperation) => {
    const harness = createHarness(NEWER_ENTRIES);
    await expect(runOperation(harness)).rejects.toBeInstanceOf(
      NewerFormatError,
    );
    expect(harness.entries).toEqual(NEWER_ENTRIES);
  },
);

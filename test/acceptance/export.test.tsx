import { waitFor } from '@testing-library/react-native';
import { parseCsv } from '../benchmark/export/exportHarness';
import { launchWithRuns } from '../screens/History/historyScenario';
import { buildRunAt } from '../storage/storageHarness';
import { pressButton } from '../support/renderApp';

test('check 8: Export CSV shares a file whose header lists plan, target, repeat, metrics and status', async () => {
  const { files, shareSheet } = await launchWithRuns([buildRunAt(0)]);
  await pressButton(/^Aster 1B.*, First$/);
  await pressButton('Export CSV');
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));

  const { path, mimeType } = shareSheet.sharedFiles[0]!;
  const text = files.readText(path);
  expect(mimeType).toBe('text/csv');
  expect(text).toMatch(/^\uFEFFplan,target,repeat,/);
  expect(parseCsv(text)).toMatchObject(
    ['1', '2'].map(repeat => ({
      plan: 'First',
      target: 'Aster 1B',
      repeat,
      load_ms: '820',
      first_token_ms: '164',
      generation_ms: '6400',
      tokens_per_sec: '40',
      peak_memory_mb: '1090',
      status: 'ok',
    })),
  );
});

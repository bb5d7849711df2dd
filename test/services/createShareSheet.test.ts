import { createShareSheet } from '../../src/services/createShareSheet';

it('percent-encodes the path in the shared URL', async () => {
  const open = jest.fn(async () => ({ success: true, message: '' }));

  await createShareSheet({ open }).shareFile(
    '/cache/Run #1 50%?.csv',
    'text/csv',
  );

  expect(open).toHaveBeenCalledWith({
    url: 'file:///cache/Run%20%231%2050%25%3F.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

it.each([
  [true, 'shared'],
  [false, 'dismissed'],
])('maps success %s to %s', async (success, expected) => {
  const shareSheet = createShareSheet({
    open: async () => ({ success, message: '' }),
  });

  expect(await shareSheet.shareFile('/cache/run.csv', 'text/csv')).toBe(
    expected,
  );
});

import {
  createFilePicker,
  type PickerLibrary,
} from '../../src/services/createFilePicker';

const PICKED_FILE = { uri: 'content://models/1', name: 'a.gguf', sizeBytes: 8 };

function createPicker(overrides: Partial<PickerLibrary>) {
  return createFilePicker({
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
    ...overrides,
  });
}

it('returns the name and size of each picked file', async () => {
  const picker = createPicker({
    pick: async () => [{ uri: 'content://models/1', name: 'a.gguf', size: 8 }],
  });

  expect(await picker.pickFiles()).toEqual([PICKED_FILE]);
});

it('names a file whose provider reports no metadata', async () => {
  const picker = createPicker({
    pick: async () => [{ uri: 'content://models/1', name: null, size: null }],
  });

  expect(await picker.pickFiles()).toMatchObject([
    { name: 'Imported file', sizeBytes: null },
  ]);
});

it('returns no files when the picker is dismissed', async () => {
  const picker = createPicker({
    pick: () => Promise.reject({ code: 'OPERATION_CANCELED' }),
  });

  expect(await picker.pickFiles()).toEqual([]);
});

it('rejects with any other picker error', async () => {
  const picker = createPicker({
    pick: () => Promise.reject(new Error('No presenter')),
  });

  await expect(picker.pickFiles()).rejects.toThrow('No presenter');
});

it("decodes the copy's URI to a path", async () => {
  const localUri = 'file:///cache/1/%E6%A8%A1%20a+100%25.gguf';
  const picker = createPicker({
    keepLocalCopy: async () => [
      { status: 'success', sourceUri: PICKED_FILE.uri, localUri },
    ],
  });

  expect(await picker.copyToCache(PICKED_FILE, 'copy.gguf')).toBe(
    '/cache/1/模 a+100%.gguf',
  );
});

it('rejects when the library resolves a failed copy', async () => {
  const picker = createPicker({
    keepLocalCopy: async () => [
      { status: 'error', sourceUri: PICKED_FILE.uri, copyError: 'ENOSPC' },
    ],
  });

  await expect(picker.copyToCache(PICKED_FILE, 'copy.gguf')).rejects.toThrow(
    'ENOSPC',
  );
});

import { createScriptedLlama } from '../../fakes/scriptedLlama';

it('returns every metadata value as a string', async () => {
  const { inspector, library } = createScriptedLlama();
  library.loadLlamaModelInfo.mockResolvedValue({
    version: 3,
    'general.architecture': 'llama',
  });
  expect(await inspector.readMetadata('/model.gguf')).toEqual({
    version: '3',
    'general.architecture': 'llama',
  });
});

it('rejects an unreadable header as an invalid file', async () => {
  const { inspector, library } = createScriptedLlama();
  library.loadLlamaModelInfo.mockRejectedValue(
    new Error('Failed to load model info'),
  );
  await expect(inspector.readMetadata('/model.gguf')).rejects.toMatchObject({
    kind: 'invalidFile',
  });
});

it('validates without weights or the GPU, and releases the context', async () => {
  const { inspector, library, context } = createScriptedLlama();
  await inspector.validateModel('/model.gguf');
  expect(library.initLlama).toHaveBeenCalledWith(
    expect.objectContaining({ vocab_only: true, devices: ['CPU'] }),
  );
  expect(context.release).toHaveBeenCalledTimes(1);
});

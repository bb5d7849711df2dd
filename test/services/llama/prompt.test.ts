import {
  createScriptedLlama,
  GENERATE_OPTIONS,
  startScriptedGeneration,
} from '../../fakes/scriptedLlama';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function loadScriptedModel(metadata?: Record<string, string>) {
  const llama = createScriptedLlama({ metadata });
  await llama.engine.load('/model.gguf', 2048, 0);
  return llama;
}

it('renders the system prompt, the prompt and the thinking switch through the template', async () => {
  const options = { systemPrompt: 'Be brief.', enableThinking: false };
  const { context } = await startScriptedGeneration({}, 'Why?', options);
  expect(context.getFormattedChat).toHaveBeenCalledWith(
    [
      { role: 'system', content: 'Be brief.' },
      { role: 'user', content: 'Why?' },
    ],
    null,
    expect.objectContaining({ enable_thinking: false }),
  );
  expect(context.completion.mock.calls[0]?.[0].prompt).toBe(
    '<user>prompt<assistant>',
  );
});

it('gives the template the same date on every day', async () => {
  const dates = [];
  for (const day of ['2030-01-01', '2031-06-01']) {
    jest.setSystemTime(new Date(day));
    const { context } = await startScriptedGeneration();
    dates.push(context.getFormattedChat.mock.calls[0]?.[2]?.now);
  }
  expect(dates).toEqual([expect.stringMatching(/^\d+$/), dates[0]]);
});

it('sends raw text to a model without a template', async () => {
  const { context } = await startScriptedGeneration({ metadata: {} }, ' Why? ');
  expect(context.completion.mock.calls[0]?.[0].prompt).toBe(' Why? ');
});

it('puts the system prompt before raw text', async () => {
  const options = { systemPrompt: 'Be brief.' };
  const { context } = await startScriptedGeneration(
    { metadata: {} },
    'Why?',
    options,
  );
  expect(context.completion.mock.calls[0]?.[0].prompt).toBe(
    'Be brief.\n\nWhy?',
  );
});

it('passes the template’s stop strings', async () => {
  const { engine, context } = await loadScriptedModel();
  context.getFormattedChat.mockResolvedValue({
    prompt: 'x',
    additional_stops: ['<end>'],
  });
  engine.generate('prompt', GENERATE_OPTIONS, () => {});
  await jest.advanceTimersByTimeAsync(0);
  expect(context.completion.mock.calls[0]?.[0].stop).toEqual(['<end>']);
});

it('starts the text with a thinking tag that the template opened', async () => {
  const { engine, context, finishCompletion } = await loadScriptedModel();
  context.getFormattedChat.mockResolvedValue({
    prompt: '<user>prompt<assistant><think>',
    thinking_forced_open: true,
    thinking_start_tag: '<think>',
  });
  const report = engine.generate('prompt', GENERATE_OPTIONS, () => {});
  await jest.advanceTimersByTimeAsync(0);
  finishCompletion({ text: 'First,' });
  expect((await report).text).toBe('<think>First,');
});

it('does not render again for a generation that follows a count', async () => {
  const { engine, context } = await loadScriptedModel();
  await engine.countPromptTokens('prompt', GENERATE_OPTIONS);
  engine.generate('prompt', GENERATE_OPTIONS, () => {});
  await jest.advanceTimersByTimeAsync(0);
  expect(context.getFormattedChat).toHaveBeenCalledTimes(1);
});

it.each<[Record<string, string>, number]>([
  [{ 'tokenizer.ggml.add_bos_token': 'true' }, 5],
  [{ 'tokenizer.ggml.model': 'llama' }, 5],
  [
    {
      'tokenizer.ggml.model': 'llama',
      'tokenizer.ggml.add_bos_token': 'false',
    },
    4,
  ],
  [{ 'tokenizer.ggml.model': 'gpt2' }, 4],
])(
  'with metadata %j counts a 4-token prompt as %i',
  async (metadata, expectedCount) => {
    const { engine } = await loadScriptedModel(metadata);
    expect(await engine.countPromptTokens('four', GENERATE_OPTIONS)).toBe(
      expectedCount,
    );
  },
);

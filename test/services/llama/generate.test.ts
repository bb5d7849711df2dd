import type { CompletionResult } from '../../../src/services/llama/llamaLibrary';
import {
  startScriptedGeneration,
  type LlamaScript,
} from '../../fakes/scriptedLlama';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function generateWithResult(
  result: Partial<CompletionResult>,
  script?: LlamaScript,
) {
  const { report, finishCompletion } = await startScriptedGeneration(script);
  finishCompletion(result);
  return report;
}

describe('completion parameters', () => {
  it('passes the plan’s values and every sampler value that metadata can override', async () => {
    const options = { maxTokens: 64, temperature: 0.7, seed: 5 };
    const { context } = await startScriptedGeneration({}, 'prompt', options);
    expect(context.completion.mock.calls[0]?.[0]).toMatchObject({
      n_predict: 64,
      temperature: 0.7,
      seed: 5,
      top_k: 40,
      top_p: 0.95,
      min_p: 0.05,
      xtc_probability: 0,
      penalty_repeat: 1,
      mirostat: 0,
    });
  });

  it.each(['ignore_eos', 'logit_bias'])('never passes %s', async name => {
    const { context } = await startScriptedGeneration();
    expect(context.completion.mock.calls[0]?.[0]).not.toHaveProperty(name);
  });
});

describe('generation report', () => {
  it.each([
    ['maxTokens', 16, {}],
    ['endOfText', 15, { stopped_limit: false, stopped_eos: true }],
    [
      'endOfText',
      0,
      { stopped_limit: false, stopped_eos: true, tokens_cached: 10 },
    ],
    ['endOfText', 16, { stopped_limit: false, stopped_word: true }],
    ['contextFull', 16, { stopped_limit: false, context_full: true }],
  ])('reports %s after %i tokens', async (stopReason, outputTokens, result) => {
    expect(await generateWithResult(result)).toMatchObject({
      stopReason,
      outputTokens,
    });
  });

  it('derives the engine’s rates from its timings', async () => {
    expect(await generateWithResult({})).toMatchObject({
      promptTokens: 10,
      enginePromptMs: 50,
      enginePromptTokensPerSec: 200,
      engineDecodeTokensPerSec: 50,
    });
  });

  it('keeps the decode rate when the engine counts the first token', async () => {
    const timings = {
      prompt_n: 0,
      prompt_ms: 0,
      predicted_n: 16,
      predicted_ms: 300,
    };
    const report = await generateWithResult({ timings });
    expect(report.engineDecodeTokensPerSec).toBe(50);
  });

  it('has no decode rate for a single token', async () => {
    const report = await generateWithResult({ tokens_cached: 10 });
    expect(report.engineDecodeTokensPerSec).toBeNull();
  });
});

describe('failed generation', () => {
  it('rejects a result without any stop flag as a failed decode', async () => {
    await expect(
      generateWithResult({ stopped_limit: false }),
    ).rejects.toMatchObject({ kind: 'decode' });
  });

  it('attributes a failed decode to the GPU when the model is on it', async () => {
    const script = {
      isGpuAttached: true,
      loadLog: ['load_tensors: offloaded 17/17 layers to GPU'],
    };
    await expect(
      generateWithResult({ stopped_limit: false }, script),
    ).rejects.toMatchObject({ kind: 'gpu' });
  });

  it('rejects a context that is full before the first token', async () => {
    const result = {
      stopped_limit: false,
      context_full: true,
      tokens_cached: 0,
    };
    await expect(generateWithResult(result)).rejects.toMatchObject({
      kind: 'promptTooLong',
    });
  });
});

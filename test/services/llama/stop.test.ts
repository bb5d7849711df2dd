import { TOKEN_TIMEOUT_MS } from '../../../src/services/llama/generation';
import {
  createScriptedLlama,
  GENERATE_OPTIONS,
  startScriptedGeneration,
} from '../../fakes/scriptedLlama';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('cancel', () => {
  it('resolves as cancelled without waiting for native code', async () => {
    const { engine, report, emitToken } = await startScriptedGeneration();
    ['a', 'b', 'c'].forEach(emitToken);
    engine.cancel();
    expect(await report).toMatchObject({
      stopReason: 'cancelled',
      text: 'abc',
    });
  });

  it('ignores tokens that arrive afterwards', async () => {
    const { engine, emitToken, onToken } = await startScriptedGeneration();
    emitToken('early');
    engine.cancel();
    emitToken('late');
    expect(onToken.mock.calls).toEqual([['early']]);
  });

  it('never starts a completion that was cancelled while its prompt was rendered', async () => {
    const { engine, context } = createScriptedLlama();
    await engine.load('/model.gguf', 2048, 0);
    const report = engine.generate('prompt', GENERATE_OPTIONS, () => {});
    engine.cancel();
    await jest.advanceTimersByTimeAsync(0);
    expect((await report).stopReason).toBe('cancelled');
    expect(context.completion).not.toHaveBeenCalled();
  });

  it('does not reach a released context', async () => {
    const { engine, context, report, finishCompletion } =
      await startScriptedGeneration();
    finishCompletion();
    await report;
    await engine.unload();
    engine.cancel();
    expect(context.stopCompletion).not.toHaveBeenCalled();
  });
});

describe('unload during a generation', () => {
  it('stops, waits for native code, then releases', async () => {
    const { engine, context, finishCompletion } =
      await startScriptedGeneration();
    const unloading = engine.unload();
    await jest.advanceTimersByTimeAsync(0);
    expect(context.stopCompletion).toHaveBeenCalledTimes(1);
    expect(context.release).not.toHaveBeenCalled();

    finishCompletion({ interrupted: true });
    await unloading;
    expect(context.release).toHaveBeenCalledTimes(1);
  });

  it('holds the next load until the release', async () => {
    const { engine, library } = await startScriptedGeneration();
    engine.unload();
    engine.load('/next.gguf', 2048, 0);
    await jest.advanceTimersByTimeAsync(0);
    expect(library.initLlama).toHaveBeenCalledTimes(1);
  });
});

describe('stall timeout', () => {
  it('stops and rejects a generation whose tokens cease', async () => {
    const { context, report, emitToken } = await startScriptedGeneration();
    const failure = report.catch(error => error);
    emitToken('a');
    await jest.advanceTimersByTimeAsync(TOKEN_TIMEOUT_MS * 1.1);
    expect(await failure).toMatchObject({ kind: 'timeout' });
    expect(context.stopCompletion).toHaveBeenCalledTimes(1);
  });

  it('restarts with each token', async () => {
    const { context, emitToken } = await startScriptedGeneration();
    for (const token of ['a', 'b', 'c']) {
      emitToken(token);
      await jest.advanceTimersByTimeAsync(TOKEN_TIMEOUT_MS * 0.9);
    }
    expect(context.stopCompletion).not.toHaveBeenCalled();
  });

  it('allows half an hour for a prompt of 8,000 characters', async () => {
    const { context } = await startScriptedGeneration({}, 'x'.repeat(8000));
    await jest.advanceTimersByTimeAsync(30 * 60_000);
    expect(context.stopCompletion).not.toHaveBeenCalled();
  });

  it('does not count the time that the app was suspended', async () => {
    const { context, emitToken } = await startScriptedGeneration();
    emitToken('a');
    jest.setSystemTime(Date.now() + 10 * TOKEN_TIMEOUT_MS);
    await jest.advanceTimersToNextTimerAsync();
    expect(context.stopCompletion).not.toHaveBeenCalled();
  });

  it('leaves no timer after the generation', async () => {
    const { report, finishCompletion } = await startScriptedGeneration();
    finishCompletion();
    await report;
    expect(jest.getTimerCount()).toBe(0);
  });
});

it('refuses a second generation, which would reuse the prompt cache', async () => {
  const { engine, report, finishCompletion } = await startScriptedGeneration();
  finishCompletion();
  await report;
  await expect(
    engine.generate('prompt', GENERATE_OPTIONS, () => {}),
  ).rejects.toThrow('only one generation');
});

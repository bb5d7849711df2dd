import { advanceUntil, installFakeTimers, setUpRun } from './runHarness';

installFakeTimers();

describe('live progress', () => {
  const LONG_RUN = {
    targets: [
      {
        script: { promptMs: 2000, tokensPerSec: 50, endOfTextTokenCount: 1000 },
      },
    ],
    plan: { maxTokens: 1000 },
  };

  it('updates nothing between the generate call and the first token', async () => {
    const harness = await setUpRun(LONG_RUN);
    await harness.startRun();
    await advanceUntil(() => harness.engine.generateCalls.length === 1);
    const listener = jest.fn();
    harness.stores.run.subscribe(listener);
    await harness.advanceToToken(1, 1);
    expect(listener).not.toHaveBeenCalled();
  });

  it('updates twice a second while tokens stream', async () => {
    const harness = await setUpRun(LONG_RUN);
    await harness.startRun();
    await harness.advanceToToken(1, 1);
    const listener = jest.fn();
    harness.stores.run.subscribe(listener);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(listener).toHaveBeenCalledTimes(20);
  });

  it('publishes the speed and only the tail of the output', async () => {
    const harness = await setUpRun(LONG_RUN);
    await harness.startRun();
    await harness.advanceToToken(1, 990);
    const { tokensPerSec, outputTail } = harness.getState().live;
    expect(tokensPerSec).toBe(50);
    expect(outputTail.split(' ').length).toBeLessThan(300);
  });

  it('estimates the time left from the finished measurements', async () => {
    const harness = await setUpRun({
      targets: [{ script: { loadMs: 820, promptMs: 164, tokensPerSec: 20 } }],
      plan: { repeats: 4 },
    });
    await harness.startRun();
    await harness.advanceToLoad(2);
    expect(harness.getState().live.remainingMs).toBe(3 * 1834);
  });

  it('withdraws the estimate when a measurement takes far longer', async () => {
    const harness = await setUpRun({
      targets: [{}, { script: { isLoadBlocked: true } }],
    });
    await harness.startRun();
    await harness.advanceToLoad(2);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(harness.getState().live.remainingMs).toBeNull();
  });
});

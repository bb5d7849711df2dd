import fc from 'fast-check';
import { THERMAL_STATES } from '../../../src/types/thermal';
import { getStatuses, installFakeTimers, setUpRun } from './runHarness';
import type { RunHarness } from './runHarness';

installFakeTimers();

const TOKENS_PER_SEC = 50;

const targetArbitrary = fc.record({
  model: fc.record({
    gpuLayers: fc.constantFrom(99, 0),
    sizeBytes: fc.constantFrom(1e9, 1e9, 6e9, 12e9),
  }),
  script: fc.record({
    tokensPerSec: fc.constant(TOKENS_PER_SEC),
    loadMs: fc.integer({ min: 1, max: 900 }),
    loadFailure: fc.constantFrom(null, null, null, 'oom', 'gpu', 'invalidFile'),
    generationFailure: fc.constantFrom(null, null, null, 'decode', 'timeout'),
    gpuFailureStage: fc.constantFrom(null, null, 'load', 'generation'),
    lateTokenCount: fc.nat(2),
    stall: fc.option(
      fc.record({
        tokenIndex: fc.nat(15),
        durationMs: fc.nat(400),
        generationCount: fc.nat(9),
      }),
      { freq: 2 },
    ),
  }),
});

const eventArbitrary = fc.record({
  delayMs: fc.nat(1200),
  action: fc.constantFrom(
    'background',
    'foreground',
    'foreground',
    'skip',
    'cancel',
    ...THERMAL_STATES,
  ),
});

type RunEvent =
  typeof eventArbitrary extends fc.Arbitrary<infer Event> ? Event : never;

function applyEvent({ services, getState }: RunHarness, { action }: RunEvent) {
  if (action === 'cancel') {
    getState().cancelRun();
  } else if (action === 'skip') {
    getState().skipCooldown();
  } else if (action === 'background' || action === 'foreground') {
    services.lifecycle.setForeground(action === 'foreground');
  } else {
    services.device.thermalState = action;
  }
}

it('ends every run consistently under random failures, heat, cancels and backgrounding', async () => {
  const property = fc.asyncProperty(
    fc.array(targetArbitrary, { minLength: 1, maxLength: 3 }),
    fc.integer({ min: 1, max: 3 }),
    fc.array(eventArbitrary, { maxLength: 6 }),
    async (targets, repeats, events) => {
      const harness = await setUpRun({ targets, plan: { repeats } });
      const { services, engine, stores } = harness;
      await harness.startRun();
      for (const event of events) {
        await jest.advanceTimersByTimeAsync(event.delayMs);
        applyEvent(harness, event);
      }
      services.lifecycle.setForeground(true);
      const detail = await harness.finishRun();
      const isCompleted = detail.run.status === 'completed';

      expect(engine.overlappingLoadCount).toBe(0);
      expect(engine.isLoaded()).toBe(false);
      expect(services.screenLock.isAwake).toBe(false);
      expect(detail.run.status).not.toBe('running');
      expect(detail.results).toHaveLength(targets.length * repeats);
      expect(getStatuses(detail).includes('skipped')).toBe(!isCompleted);
      expect(stores.premium.getState().isFreeRunUsed).toBe(isCompleted);
      for (const result of detail.results.filter(
        ({ status }) => status === 'ok',
      )) {
        expect(result.outputTokens).toBe(16);
        expect(
          Math.abs((result.decodeTokensPerSec ?? 0) / TOKENS_PER_SEC - 1),
        ).toBeLessThan(0.02);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

it('leaves no timer, listener or model after 200 measurements', async () => {
  const { services, engine, runPlan } = await setUpRun({
    targets: [{}, {}, {}, {}],
    plan: { repeats: 10, fixedCooldownMs: 1000 },
    isPremium: true,
  });
  const listenerCount = services.lifecycle.listeners.size;
  for (let runCount = 0; runCount < 5; runCount += 1) {
    await runPlan();
  }
  expect(engine.generateCalls).toHaveLength(200);
  expect(jest.getTimerCount()).toBe(0);
  expect(services.lifecycle.listeners.size).toBe(listenerCount);
  expect(engine.isLoaded()).toBe(false);
});

import { MAX_STALL_RETRY_COUNT } from '../../../src/benchmark/runner/measureTarget';
import type { FakeModelScript } from '../../fakes/fakeModelScript';
import { installFakeTimers, setUpRun } from './runHarness';

installFakeTimers();

const PROMPT_MS = 400;
const BACKENDS = [
  { backend: 'the CPU', gpuLayers: 0, gpuPromptOverlapMs: 0 },
  { backend: 'the GPU', gpuLayers: 99, gpuPromptOverlapMs: 0 },
  {
    backend: 'a GPU whose decode time includes prompt work',
    gpuLayers: 99,
    gpuPromptOverlapMs: 300,
  },
];
const OUTPUTS = [
  { tokensPerSec: 2, tokenCount: 16 },
  { tokensPerSec: 20, tokenCount: 16 },
  { tokensPerSec: 125, tokenCount: 256 },
];

describe.each(BACKENDS)('on $backend', ({ gpuLayers, gpuPromptOverlapMs }) => {
  const usesGpu = gpuLayers > 0;

  describe.each(OUTPUTS)(
    '$tokenCount tokens at $tokensPerSec tok/s',
    ({ tokensPerSec, tokenCount }) => {
      async function measure(script: Partial<FakeModelScript>) {
        const { engine, runPlan } = await setUpRun({
          targets: [
            {
              model: { gpuLayers },
              script: {
                promptMs: PROMPT_MS,
                endOfTextTokenCount: tokenCount,
                tokensPerSec,
                gpuPromptOverlapMs,
                ...script,
              },
            },
          ],
          plan: { maxTokens: tokenCount },
        });
        const [result] = (await runPlan()).results;
        return {
          attemptCount: engine.generateCalls.length,
          errorPercent:
            Math.abs((result?.decodeTokensPerSec ?? 0) / tokensPerSec - 1) *
            100,
          ...result,
        };
      }

      it('measures an undisturbed generation once, within 0.5%', async () => {
        const outcome = await measure({});
        expect(outcome).toMatchObject({
          attemptCount: 1,
          isTimingCorrected: false,
        });
        expect(outcome.errorPercent).toBeLessThan(0.5);
      });

      describe.each([
        { edge: 'first', tokenIndex: 0 },
        { edge: 'last', tokenIndex: tokenCount - 1 },
      ])('with a 300 ms stall at the $edge token', ({ tokenIndex }) => {
        it('stores a speed within 0.5%, repeating only on the GPU', async () => {
          const outcome = await measure({
            stall: { tokenIndex, durationMs: 300, generationCount: 1 },
          });
          expect(outcome).toMatchObject({
            attemptCount: usesGpu ? 2 : 1,
            firstTokenMs: PROMPT_MS,
            isTimingCorrected: !usesGpu,
          });
          expect(outcome.errorPercent).toBeLessThan(0.5);
        });

        it('corrects the figures when every attempt stalls', async () => {
          const outcome = await measure({
            stall: { tokenIndex, durationMs: 300, generationCount: Infinity },
          });
          expect(outcome).toMatchObject({
            attemptCount: usesGpu ? MAX_STALL_RETRY_COUNT + 1 : 1,
            firstTokenMs: PROMPT_MS,
            isTimingCorrected: true,
          });
          expect(outcome.errorPercent).toBeLessThan(2);
        });
      });

      it('does not repeat for a stall in the middle', async () => {
        const outcome = await measure({
          stall: { tokenIndex: 4, durationMs: 300, generationCount: 1 },
        });
        expect(outcome.attemptCount).toBe(1);
        expect(outcome.errorPercent).toBeLessThan(0.5);
      });

      it.each(['firstCallbackTokenCount', 'lastCallbackTokenCount'])(
        'stays within 2%% without repeating when %s is 4',
        async field => {
          const outcome = await measure({ [field]: 4 });
          expect(outcome).toMatchObject({
            attemptCount: 1,
            outputTokens: tokenCount,
            firstTokenMs: PROMPT_MS,
          });
          expect(outcome.errorPercent).toBeLessThan(2);
        },
      );
    },
  );
});

describe('when every token of every attempt arrives at once', () => {
  const script = {
    promptMs: PROMPT_MS,
    tokensPerSec: 100,
    stall: { tokenIndex: 0, durationMs: 300, generationCount: Infinity },
  };

  it("uses the engine's clock on the CPU", async () => {
    const { runPlan } = await setUpRun({
      targets: [{ model: { gpuLayers: 0 }, script }],
    });
    const { results } = await runPlan();
    expect(results[0]).toMatchObject({
      decodeTokensPerSec: 100,
      firstTokenMs: PROMPT_MS,
      isTimingCorrected: true,
    });
  });

  it('stores the output and no speed on the GPU', async () => {
    const { runPlan } = await setUpRun({ targets: [{ script }] });
    const { results } = await runPlan();
    expect(results[0]).toMatchObject({
      status: 'failed',
      failureKind: 'unreliableTiming',
      tokensPerSec: null,
      outputText: expect.stringMatching(/\w/),
    });
  });
});

describe('on a device that slows by 30% at a nominal thermal state', () => {
  it.each([2, 3, 6])(
    'names no fastest among %i identical targets',
    async targetCount => {
      const totalTokenCount = targetCount * 3 * 256;
      let tokenCount = 0;
      const script = {
        endOfTextTokenCount: 256,
        tokensPerSec: () => 40 * (1 - (0.3 * tokenCount++) / totalTokenCount),
      };
      const { runPlan } = await setUpRun({
        targets: Array.from({ length: targetCount }, () => ({ script })),
        plan: { repeats: 3, maxTokens: 256 },
      });
      const { run } = await runPlan();
      expect(run.comparison).toMatchObject({
        fastestTargetId: null,
        speedRanking: { verdict: 'tooClose' },
      });
    },
  );
});

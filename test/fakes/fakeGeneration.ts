import { createHash } from 'node:crypto';
import type {
  GenerateOptions,
  GenerationReport,
} from '../../src/types/services/engine';
import { sleep } from '../support/sleep';
import type { FakeModelScript } from './fakeModelScript';

const WORDS =
  'the order arrived late and we are sorry for your wait today so a full refund is on its way with our thanks'.split(
    ' ',
  );
const MULTI_BYTE_CHARACTER = '🙂';

interface FakeGeneration {
  script: FakeModelScript;
  /** With the sampler settings, determines the output text. */
  textSeed: string;
  options: GenerateOptions;
  usedGpu: boolean;
  isStalled: boolean;
  isCancelled(): boolean;
  onToken(text: string): void;
}

/** Returns the callback text of each token, or null for a withheld token. */
function buildTokenTexts({ script, textSeed, options }: FakeGeneration) {
  const tokenCount = Math.min(options.maxTokens, script.endOfTextTokenCount);
  const samplerSeed = options.temperature === 0 ? 0 : options.seed;
  const texts = Array.from({ length: tokenCount }, (_, index) => {
    const hash = createHash('md5')
      .update(`${textSeed}:${samplerSeed}:${index}`)
      .digest();
    const word = WORDS[hash.readUInt16BE() % WORDS.length];
    return `${index === 0 ? '' : ' '}${word}` as string | null;
  });
  const mergeTokens = (startIndex: number, count: number) => {
    if (count > 1) {
      texts.fill(null, startIndex, startIndex + count - 1);
      texts[startIndex + count - 1] = MULTI_BYTE_CHARACTER;
    }
  };
  mergeTokens(0, script.firstCallbackTokenCount);
  mergeTokens(
    tokenCount - script.lastCallbackTokenCount,
    script.lastCallbackTokenCount,
  );
  return texts;
}

/** Emits tokens on timers. The reported rates describe production, not delivery. */
export async function runFakeGeneration(
  generation: FakeGeneration,
): Promise<GenerationReport> {
  const { script, options, isCancelled, onToken } = generation;
  const tokenTexts = buildTokenTexts(generation);
  const startMs = performance.now();
  const tokenTimesMs: number[] = [];
  let stallEnd: Promise<void> | null = null;
  let dueMs = script.promptMs;
  let scheduledMs = 0;

  for (const [index, text] of tokenTexts.entries()) {
    // Timers have whole-millisecond resolution, so the remainder carries over.
    await sleep(Math.round(dueMs) - scheduledMs);
    scheduledMs = Math.round(dueMs);
    if (isCancelled()) {
      break;
    }
    tokenTimesMs.push(performance.now());
    if (generation.isStalled && script.stall?.tokenIndex === index) {
      stallEnd = sleep(script.stall.durationMs);
    }
    if (text !== null && stallEnd) {
      stallEnd = stallEnd.then(() => onToken(text));
    } else if (text !== null) {
      onToken(text);
    }
    const { tokensPerSec } = script;
    dueMs +=
      1000 / (typeof tokensPerSec === 'number' ? tokensPerSec : tokensPerSec());
  }
  await stallEnd;

  const outputTokens = tokenTimesMs.length;
  const firstTokenTimeMs = tokenTimesMs[0] ?? startMs;
  const promptMs = firstTokenTimeMs - startMs;
  const decodeMs =
    (tokenTimesMs.at(-1) ?? startMs) -
    firstTokenTimeMs +
    (generation.usedGpu ? script.gpuPromptOverlapMs : 0);
  const stopReason =
    outputTokens === options.maxTokens ? 'maxTokens' : 'endOfText';
  return {
    text: tokenTexts.slice(0, outputTokens).join(''),
    promptTokens: script.promptTokens,
    outputTokens,
    stopReason: isCancelled() ? 'cancelled' : stopReason,
    enginePromptMs: promptMs,
    enginePromptTokensPerSec:
      promptMs > 0 ? (script.promptTokens * 1000) / promptMs : null,
    engineDecodeTokensPerSec:
      outputTokens > 1 && decodeMs > 0
        ? ((outputTokens - 1) * 1000) / decodeMs
        : null,
  };
}

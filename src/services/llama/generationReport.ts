import {
  EngineError,
  type GenerationReport,
} from '../../types/services/engine';
import type { CompletionResult } from './llamaLibrary';

function getStopReason(
  result: CompletionResult,
): GenerationReport['stopReason'] | null {
  if (result.interrupted) {
    return 'cancelled';
  }
  if (result.stopped_eos || result.stopped_word) {
    return 'endOfText';
  }
  if (result.context_full) {
    return 'contextFull';
  }
  return result.stopped_limit ? 'maxTokens' : null;
}

/**
 * `tokens_predicted` usually omits the first token, so the count comes from the
 * final position. The last token is never decoded, unless end-of-text follows it.
 */
function countOutputTokens(result: CompletionResult): number {
  const decodedCount = result.tokens_cached - result.tokens_evaluated;
  return Math.max(0, decodedCount + (result.stopped_eos ? 0 : 1));
}

function getRatePerSec(tokenCount: number, durationMs: number): number | null {
  return tokenCount > 0 && durationMs > 0
    ? (tokenCount * 1000) / durationMs
    : null;
}

/** Throws an `EngineError` for a failure that llama.rn resolves as a normal result. */
export function buildGenerationReport(
  result: CompletionResult,
  usedGpu: boolean,
): GenerationReport {
  const stopReason = getStopReason(result);
  if (stopReason === null) {
    throw new EngineError(
      usedGpu ? 'gpu' : 'decode',
      `Decoding failed at token position ${result.tokens_cached}.`,
    );
  }
  const outputTokens = countOutputTokens(result);
  if (stopReason === 'contextFull' && outputTokens === 0) {
    throw new EngineError(
      'promptTooLong',
      `The prompt of ${result.tokens_evaluated} tokens fills the context.`,
    );
  }

  const { timings } = result;
  return {
    text: result.text,
    promptTokens: result.tokens_evaluated,
    outputTokens,
    stopReason,
    enginePromptMs: timings.prompt_n > 0 ? timings.prompt_ms : null,
    enginePromptTokensPerSec: getRatePerSec(
      timings.prompt_n,
      timings.prompt_ms,
    ),
    // `predicted_ms` spans the first sample to the last: one decode fewer than there are tokens.
    engineDecodeTokensPerSec: getRatePerSec(
      outputTokens - 1,
      timings.predicted_ms,
    ),
  };
}

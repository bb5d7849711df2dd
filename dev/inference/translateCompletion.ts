import type { CompletionResult } from '../../src/services/llama/llamaLibrary';
import type { BindingCompletionResult } from './nodeBinding';

const PROMPT_BATCH_SIZE = 2048;

/** Returns the result that llama.rn gives for the same completion, or throws where it rejects. */
export function translateCompletion(
  result: BindingCompletionResult,
  maxTokens: number | undefined,
): CompletionResult {
  if (result.context_full && result.tokens_evaluated === 0) {
    throw new Error('Context is full');
  }
  const promptTokens = result.tokens_evaluated - result.tokens_predicted;
  const isFirstTokenUncounted =
    result.text !== '' && promptTokens % PROMPT_BATCH_SIZE !== 1;
  const outputTokens =
    result.tokens_predicted + (isFirstTokenUncounted ? 1 : 0);

  return {
    text: result.text,
    tokens_evaluated: promptTokens,
    tokens_cached: promptTokens + outputTokens - (result.stopped_eos ? 0 : 1),
    stopped_eos: result.stopped_eos,
    // The binding leaves its flag unset when the limit falls inside a character.
    stopped_limit: result.stopped_limited || outputTokens === maxTokens,
    stopped_word: result.stopped_words,
    context_full: result.context_full,
    interrupted: result.interrupted,
    timings: result.timings,
  };
}

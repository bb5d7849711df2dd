import {
  EngineError,
  type GenerateOptions,
  type GenerationReport,
} from '../../types/services/engine';
import { getErrorMessage } from '../../utils/errors';
import { buildGenerationReport } from './generationReport';
import type { ModelContext } from './llamaLibrary';
import { buildCompletionParams } from './llamaParams';
import type { PromptFormatter } from './promptFormatter';
import { startStallTimer } from './stallTimer';

export const TOKEN_TIMEOUT_MS = 120_000;
/** Added to the first token's timeout; it allows about one prompt token per second. */
const PROMPT_TIMEOUT_MS_PER_CHARACTER = 250;

export interface LoadedModel {
  context: ModelContext;
  formatter: PromptFormatter;
  usedGpu: boolean;
}

export interface Generation {
  /** Settles at once on a cancel or a stall, while native code may still be running. */
  report: Promise<GenerationReport>;
  /** Resolves when native code has finished. Never rejects. */
  finished: Promise<void>;
  cancel(): void;
}

export function toEngineError(error: unknown): EngineError {
  if (error instanceof EngineError) {
    return error;
  }
  const message = getErrorMessage(error);
  const kind = message.includes('Context is full')
    ? 'promptTooLong'
    : 'unknown';
  return new EngineError(kind, message);
}

function buildCancelledReport(
  text: string,
  tokenCount: number,
): GenerationReport {
  return {
    text,
    promptTokens: 0,
    outputTokens: tokenCount,
    stopReason: 'cancelled',
    enginePromptMs: null,
    enginePromptTokensPerSec: null,
    engineDecodeTokensPerSec: null,
  };
}

export function startGeneration(
  { context, formatter, usedGpu }: LoadedModel,
  prompt: string,
  options: GenerateOptions,
  onToken: (text: string) => void,
): Generation {
  let phase: 'formatting' | 'completing' | 'ended' = 'formatting';
  let streamedText = '';
  let callbackCount = 0;
  let resolveReport: (report: GenerationReport) => void;
  let rejectReport: (error: EngineError) => void;
  const report = new Promise<GenerationReport>((resolve, reject) => {
    resolveReport = resolve;
    rejectReport = reject;
  });

  const promptLength = prompt.length + options.systemPrompt.length;
  const stallTimer = startStallTimer(
    TOKEN_TIMEOUT_MS + promptLength * PROMPT_TIMEOUT_MS_PER_CHARACTER,
    () => {
      const message = `Generation stalled after ${callbackCount} token callbacks.`;
      rejectReport(new EngineError('timeout', message));
      stopGeneration();
    },
  );

  function endGeneration(): void {
    phase = 'ended';
    stallTimer.stop();
  }

  function stopGeneration(): void {
    const isNativeRunning = phase === 'completing';
    endGeneration();
    if (isNativeRunning) {
      context.stopCompletion();
    }
  }

  function handleToken({ token }: { token: string }): void {
    if (phase === 'completing') {
      onToken(token);
      streamedText += token;
      callbackCount += 1;
      stallTimer.reset(TOKEN_TIMEOUT_MS);
    }
  }

  async function runCompletion(): Promise<void> {
    const chat = await formatter.formatPrompt(prompt, options);
    // llama.rn forgets a stop that precedes `completion`, so a cancelled one is never started.
    if (phase === 'formatting') {
      phase = 'completing';
      const params = buildCompletionParams(chat, options);
      const result = await context.completion(params, handleToken);
      endGeneration();
      // A template can open the thinking block itself; without the tag, the reasoning would read as the reply.
      const openingTag = chat.thinking_forced_open
        ? chat.thinking_start_tag
        : '';
      const text = (openingTag ?? '') + result.text;
      resolveReport(buildGenerationReport({ ...result, text }, usedGpu));
    }
  }

  return {
    report,
    finished: runCompletion().catch(error => {
      endGeneration();
      rejectReport(toEngineError(error));
    }),
    cancel() {
      resolveReport(buildCancelledReport(streamedText, callbackCount));
      stopGeneration();
    },
  };
}

import type { GenerateOptions } from '../../types/services/engine';
import type { FormattedChat, ModelContext } from './llamaLibrary';

/** 2025-01-15 12:00 UTC. Some templates print the date, which would change the output every day. */
const TEMPLATE_EPOCH_SECONDS = 1_736_942_400;

export interface PromptFormatter {
  formatPrompt(
    prompt: string,
    options: GenerateOptions,
  ): Promise<FormattedChat>;
  countTokens(prompt: string, options: GenerateOptions): Promise<number>;
}

/** A completion prepends the beginning-of-text token, which `tokenize` omits. */
function addsBosToken(metadata: Record<string, unknown>): boolean {
  const declaredValue = metadata['tokenizer.ggml.add_bos_token'];
  return declaredValue === undefined
    ? metadata['tokenizer.ggml.model'] === 'llama' ||
        metadata['tokenizer.ggml.pre'] === 'llama-bpe'
    : declaredValue === 'true';
}

/**
 * Rendering the template here, not inside `completion`, keeps llama.rn from
 * running the template's output parser on every token. Renderings are cached,
 * so a generation that follows `countTokens` does not pay for one.
 */
export function createPromptFormatter(context: ModelContext): PromptFormatter {
  const metadata: Record<string, unknown> = { ...context.model.metadata };
  const renderedChats = new Map<string, FormattedChat>();

  async function formatPrompt(
    prompt: string,
    { systemPrompt, enableThinking }: GenerateOptions,
  ): Promise<FormattedChat> {
    const messages = [
      { role: 'system', content: systemPrompt },
      { role: 'user', content: prompt },
    ].filter(message => message.content !== '');
    // llama.rn would apply ChatML to a model that has no template.
    if (!('tokenizer.chat_template' in metadata)) {
      return { prompt: messages.map(({ content }) => content).join('\n\n') };
    }

    const cacheKey = JSON.stringify([messages, enableThinking]);
    const chat =
      renderedChats.get(cacheKey) ??
      (await context.getFormattedChat(messages, null, {
        jinja: true,
        add_generation_prompt: true,
        enable_thinking: enableThinking,
        now: String(TEMPLATE_EPOCH_SECONDS),
      }));
    renderedChats.set(cacheKey, chat);
    return chat;
  }

  return {
    formatPrompt,
    async countTokens(prompt, options) {
      const chat = await formatPrompt(prompt, options);
      const { tokens } = await context.tokenize(chat.prompt);
      return tokens.length + (addsBosToken(metadata) ? 1 : 0);
    },
  };
}

import type { PlanForm } from '../../benchmark/plan/planForm';

/** In form order. */
export const FIELD_LABELS: Record<keyof PlanForm, string> = {
  name: 'Name',
  prompt: 'Prompt',
  targetIds: 'Targets',
  maxTokens: 'Max output tokens',
  temperature: 'Temperature',
  seed: 'Seed',
  repeats: 'Repeats',
  sweep: 'Vary a setting',
  minTokensPerSec: 'Min speed, tok/s',
  maxFirstTokenMs: 'Max first output, ms',
  maxReplyMs: 'Max reply time, ms',
  maxMemoryMB: 'Max memory, MB',
  systemPrompt: 'System prompt',
  enableThinking: 'Thinking',
  cooldownSeconds: 'Fixed cooldown, seconds',
};

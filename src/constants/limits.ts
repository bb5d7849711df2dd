export interface NumberRange {
  min: number;
  max: number;
}

export const MAX_NAME_LENGTH = 60;
export const MAX_PROMPT_LENGTH = 8000;
export const MAX_TARGET_COUNT = 6;
export const MAX_ROW_COUNT = 12;

export const MAX_TOKENS_RANGE: NumberRange = { min: 16, max: 4096 };
export const TEMPERATURE_RANGE: NumberRange = { min: 0, max: 2 };
export const SEED_RANGE: NumberRange = { min: 0, max: 2_147_483_647 };
export const REPEATS_RANGE: NumberRange = { min: 1, max: 10 };
export const COOLDOWN_SECONDS_RANGE: NumberRange = { min: 0, max: 600 };

export const CONTEXT_LENGTH_RANGE: NumberRange = { min: 256, max: 1_048_576 };
export const GPU_LAYERS_RANGE: NumberRange = { min: 0, max: 999 };
export const THREAD_COUNT_RANGE: NumberRange = { min: 1, max: 64 };

export const REQUIRED_SPEED_RANGE: NumberRange = { min: 0.1, max: 100_000 };
export const REQUIRED_TIME_MS_RANGE: NumberRange = { min: 1, max: 3_600_000 };
export const REQUIRED_MEMORY_MB_RANGE: NumberRange = { min: 1, max: 262_144 };

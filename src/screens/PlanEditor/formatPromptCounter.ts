import { MAX_PROMPT_LENGTH } from '../../constants/limits';
import { formatNumber } from '../../utils/formatQuantity';
import { countCharacters } from '../../utils/nameInput';

export function formatPromptCounter(prompt: string): string {
  return `${formatNumber(countCharacters(prompt))} / ${formatNumber(MAX_PROMPT_LENGTH)}`;
}

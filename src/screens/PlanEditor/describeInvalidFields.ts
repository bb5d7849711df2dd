import type { PlanForm, PlanFormErrors } from '../../benchmark/plan/planForm';
import { FIELD_LABELS } from './fieldLabels';

/** Names the invalid fields in form order, because some may be scrolled out of view. */
export function describeInvalidFields(errors: PlanFormErrors): string | null {
  const labels = Object.entries(FIELD_LABELS)
    .filter(([field]) => errors[field as keyof PlanForm])
    .map(([, label]) => label);
  const pronoun = labels.length === 1 ? 'this' : 'these';
  return labels.length > 0
    ? `Correct ${pronoun} first: ${labels.join(', ')}`
    : null;
}

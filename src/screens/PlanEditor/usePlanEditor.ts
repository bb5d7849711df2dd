import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  createPlanForm,
  parsePlanForm,
  type PlanForm,
  type PlanFormErrors,
} from '../../benchmark/plan/planForm';
import { BLANK_PLAN, getCopyName } from '../../benchmark/plan/planSources';
import { useDialogs } from '../../components/dialogs';
import { useAppStores } from '../../hooks/useAppStores';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { RouteParams } from '../../navigation/routes';
import type { AppStores } from '../../stores/appStores';
import type { BenchmarkPlan, PlanContent } from '../../types/plan';
import { FIELD_LABELS } from './fieldLabels';

type EditorParams = NonNullable<RouteParams['PlanEditor']>;
type TextFieldName = {
  [Name in keyof PlanForm]: PlanForm[Name] extends string ? Name : never;
}[keyof PlanForm];

export interface PlanEditor {
  /** null until the plan is first saved. */
  planId: string | null;
  form: PlanForm;
  /** null while the form is invalid. */
  content: PlanContent | null;
  errors: PlanFormErrors;
  updateForm(changes: Partial<PlanForm>): void;
  toggleTarget(modelId: string): void;
  getTextFieldProps(name: TextFieldName): {
    label: string;
    value: string;
    error?: string;
    onChangeText(text: string): void;
  };
  /** Shows the errors of an invalid form, or saves the plan and calls `onSaved`. */
  savePlan(onSaved: (plan: BenchmarkPlan) => void): Promise<void>;
  /** Continues with an unsaved copy of the current form. */
  duplicatePlan(): void;
  /** Calls `navigate` once the unsaved-changes guard is off. */
  releaseGuard(navigate: () => void): void;
}

function createInitialForm(
  { planId, draft }: EditorParams,
  stores: AppStores,
): PlanForm {
  const content =
    stores.plans.getState().plans.find(plan => plan.id === planId) ??
    draft ??
    BLANK_PLAN;
  const { models } = stores.models.getState();
  const targetIds = content.targetIds.filter(targetId =>
    models.some(model => model.id === targetId),
  );
  return createPlanForm({ ...content, targetIds });
}

export function usePlanEditor(params: EditorParams): PlanEditor {
  const stores = useAppStores();
  const dialogs = useDialogs();
  const [planId, setPlanId] = useState(params.planId ?? null);
  const [form, setForm] = useState(() => createInitialForm(params, stores));
  const [savedForm, setSavedForm] = useState(form);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [pendingNavigation, setPendingNavigation] = useState<{
    navigate(): void;
  } | null>(null);
  const isSavingRef = useRef(false);
  const { content, errors } = useMemo(() => parsePlanForm(form), [form]);

  useUnsavedChangesGuard(JSON.stringify(form) !== JSON.stringify(savedForm));
  // The guard follows rendered state, so navigation waits for the render that turns it off.
  useEffect(() => {
    pendingNavigation?.navigate();
  }, [pendingNavigation]);

  // Before the first save attempt, only over-long text and the sweep's limits are reported.
  const visibleErrors: PlanFormErrors = hasSubmitted
    ? errors
    : {
        prompt: form.prompt.trim() === '' ? undefined : errors.prompt,
        systemPrompt: errors.systemPrompt,
        sweep: errors.sweep,
      };

  const updateForm = useCallback(
    (changes: Partial<PlanForm>) =>
      setForm(previousForm => ({ ...previousForm, ...changes })),
    [],
  );

  const toggleTarget = useCallback(
    (modelId: string) =>
      setForm(previousForm => {
        const { targetIds } = previousForm;
        return {
          ...previousForm,
          targetIds: targetIds.includes(modelId)
            ? targetIds.filter(targetId => targetId !== modelId)
            : [...targetIds, modelId],
        };
      }),
    [],
  );

  function releaseGuard(navigate: () => void) {
    setSavedForm(form);
    setPendingNavigation({ navigate });
  }

  async function savePlan(onSaved: (plan: BenchmarkPlan) => void) {
    setHasSubmitted(true);
    if (!content || isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    await dialogs.runAction("Couldn't save the plan", async () => {
      const plan = await stores.plans.getState().savePlan(planId, content);
      setPlanId(plan.id);
      releaseGuard(() => onSaved(plan));
    });
    isSavingRef.current = false;
  }

  return {
    planId,
    form,
    content,
    errors: visibleErrors,
    updateForm,
    toggleTarget,
    savePlan,
    releaseGuard,
    duplicatePlan() {
      setPlanId(null);
      updateForm({ name: getCopyName(form.name) });
    },
    getTextFieldProps: name => ({
      label: FIELD_LABELS[name],
      value: form[name],
      error: visibleErrors[name],
      onChangeText: text => updateForm({ [name]: text }),
    }),
  };
}

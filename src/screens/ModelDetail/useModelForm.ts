import { useState } from 'react';
import { z } from 'zod';
import { useDialogs } from '../../components/dialogs';
import { useAppStores } from '../../hooks/useAppStores';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { pickLoadSettings, type LoadSettings } from '../../types/loadSettings';
import type { ModelTarget } from '../../types/model';
import {
  cacheSettingsInputSchema,
  FIELD_LABELS,
  getFormValues,
  modelFormSchema,
  type ModelFormValues,
} from './modelFormSchema';

type FieldName = keyof ModelFormValues;

const FIELD_NAMES = modelFormSchema.keyof().options;

export interface ModelForm {
  model: ModelTarget;
  values: ModelFormValues;
  errors: Partial<Record<FieldName, string[]>>;
  /** The typed settings where they are valid, and otherwise the saved ones. */
  loadSettings: LoadSettings;
  hasUnsavedChanges: boolean;
  editValues(changes: Partial<ModelFormValues>): void;
  discardChanges(): void;
  /** Resolves whether the model now has the form's values. */
  saveChanges(): Promise<boolean>;
}

interface Draft {
  modelId: string | undefined;
  /** Only the edited fields, so that the others follow the store. */
  edits: Partial<ModelFormValues>;
}

function createDraft(modelId: string | undefined): Draft {
  return { modelId, edits: {} };
}

function readDraft(model: ModelTarget, draft: Draft) {
  const values = { ...getFormValues(model), ...draft.edits };
  const { data: changes, error } = modelFormSchema.safeParse(values);
  const cacheSettings = cacheSettingsInputSchema.safeParse(values).data;
  return {
    model,
    values,
    changes,
    errors: error ? z.flattenError(error).fieldErrors : {},
    loadSettings: pickLoadSettings(changes ?? { ...model, ...cacheSettings }),
    hasUnsavedChanges: changes
      ? FIELD_NAMES.some(name => changes[name] !== model[name])
      : Object.keys(draft.edits).length > 0,
  };
}

/** Edits `model` and guards Back while changes are unsaved. Another model starts a new draft. */
export function useModelForm(model: ModelTarget | undefined): ModelForm | null {
  const stores = useAppStores();
  const dialogs = useDialogs();
  const [draft, setDraft] = useState(() => createDraft(model?.id));
  if (draft.modelId !== model?.id) {
    setDraft(createDraft(model?.id));
  }
  const state = model && readDraft(model, draft);
  useUnsavedChangesGuard(state?.hasUnsavedChanges ?? false);
  if (!state) {
    return null;
  }

  const { changes, errors } = state;
  const discardChanges = () => setDraft(createDraft(model.id));
  return {
    ...state,
    editValues: edits =>
      setDraft(current => ({
        ...current,
        edits: { ...current.edits, ...edits },
      })),
    discardChanges,
    async saveChanges() {
      if (!changes) {
        const invalidLabels = FIELD_NAMES.filter(name => name in errors).map(
          name => FIELD_LABELS[name],
        );
        await dialogs.showMessage(
          "Couldn't save the model",
          `Correct the marked fields first: ${invalidLabels.join(', ')}.`,
        );
        return false;
      }
      return dialogs.runAction("Couldn't save the model", async () => {
        await stores.models.getState().updateModel(model.id, changes);
        discardChanges();
      });
    },
  };
}

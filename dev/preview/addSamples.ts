import type { AppStores } from '../../src/stores/appStores';
import type { ModelTarget } from '../../src/types/model';
import { DEFAULT_PLAN_SETTINGS } from '../../src/types/plan';

const SAMPLE_PLAN = {
  ...DEFAULT_PLAN_SETTINGS,
  name: 'Sample comparison',
  prompt: 'Explain what limits the speed of a language model on a phone.',
  maxTokens: 64,
};

function waitUntilSettled(
  models: AppStores['models'],
  modelId: string,
): Promise<ModelTarget> {
  return new Promise(resolve => {
    const unsubscribe = models.subscribe(state => {
      const model = state.models.find(({ id }) => id === modelId);
      const isPaused = state.activityByModelId[modelId]?.phase === 'paused';
      if (
        model &&
        (isPaused || !['pending', 'downloading'].includes(model.state))
      ) {
        unsubscribe();
        resolve(model);
      }
    });
  });
}

async function ensureModel(
  models: AppStores['models'],
  url: string,
): Promise<string> {
  const fileName = url.slice(url.lastIndexOf('/') + 1);
  const existingModel = models
    .getState()
    .models.find(model => model.fileName === fileName);
  if (existingModel) {
    return existingModel.id;
  }

  const outcome = await models.getState().addDownload({
    source: 'url',
    url,
    fileName,
    repoId: null,
    sizeBytes: null,
    sha256: null,
  });
  if (outcome.status === 'refused') {
    throw new Error(outcome.message);
  }
  const model = await waitUntilSettled(models, outcome.modelId);
  if (model.state !== 'ready') {
    throw new Error(`${fileName} is ${model.state}: ${model.errorMessage}`);
  }
  return model.id;
}

/** Downloads the models at `fileUrls` through the app's own stores, and saves a plan that compares them. */
export async function addSamples(
  { models, plans }: AppStores,
  fileUrls: string[],
): Promise<void> {
  const targetIds: string[] = [];
  for (const url of fileUrls) {
    targetIds.push(await ensureModel(models, url));
  }
  const { plans: savedPlans, savePlan } = plans.getState();
  const existingPlan = savedPlans.find(({ name }) => name === SAMPLE_PLAN.name);
  await savePlan(existingPlan?.id ?? null, { ...SAMPLE_PLAN, targetIds });
}

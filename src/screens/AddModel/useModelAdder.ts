import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDialogs } from '../../components/dialogs';
import { useAppStores } from '../../hooks/useAppStores';
import { useServices } from '../../hooks/useServices';
import { getHubFileName } from '../../models/hub/classifyHubFiles';
import { buildResolveUrl } from '../../models/url/hubUrls';
import type { FileLink } from '../../models/url/parseModelLink';
import type { AppNavigation } from '../../navigation/routes';
import type {
  AddModelOutcome,
  DownloadSource,
} from '../../stores/models/modelsState';
import type { HubFile, HubRepository } from '../../types/services/hub';

/** Hands files to the models store, reports refusals, and returns to Models once a row exists. */
export function useModelAdder() {
  const navigation = useNavigation<AppNavigation>();
  const dialogs = useDialogs();
  const { models } = useAppStores();
  const { filePicker } = useServices();
  const [isAdding, setIsAdding] = useState(false);

  async function addModels(getOutcomes: () => Promise<AddModelOutcome[]>) {
    const errorTitle = "Couldn't add the model";
    setIsAdding(true);
    await dialogs.runAction(errorTitle, async () => {
      const outcomes = await getOutcomes();
      const refusals = outcomes.flatMap(outcome =>
        outcome.status === 'refused' ? [outcome.message] : [],
      );
      const hasAddedModel = refusals.length < outcomes.length;
      if (refusals.length > 0) {
        await dialogs.showMessage(
          hasAddedModel ? 'Some files were not added' : errorTitle,
          refusals.join('\n\n'),
        );
      }
      if (hasAddedModel && navigation.isFocused()) {
        navigation.popTo('Models');
      }
    });
    setIsAdding(false);
  }

  function addDownload(source: DownloadSource) {
    return addModels(async () => [await models.getState().addDownload(source)]);
  }

  return {
    isAdding,
    importFiles: () =>
      addModels(async () =>
        models.getState().importFiles(await filePicker.pickFiles()),
      ),
    downloadLink: (file: FileLink) =>
      addDownload({ ...file, source: 'url', sizeBytes: null, sha256: null }),
    downloadHubFile: (repository: HubRepository, file: HubFile) =>
      addDownload({
        source: 'hub',
        url: buildResolveUrl(repository, file.path),
        fileName: getHubFileName(file),
        repoId: repository.repoId,
        sizeBytes: file.size,
        sha256: file.sha256 ?? null,
      }),
  };
}

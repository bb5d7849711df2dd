import { createModelRecord } from '../../models/createModelRecord';
import { copyPickedFile } from '../../models/import/copyPickedFile';
import {
  deleteInboxCopy,
  getRequiredBytes,
} from '../../models/import/inboxCopy';
import { describeModelError, toModelError } from '../../models/modelError';
import { assertStorageReserve } from '../../models/storageReserve';
import type { PickedFile } from '../../types/services/filePicker';
import type { AddModelOutcome } from './modelsState';
import type { TransferContext } from './transferContext';
import { runValidationJob } from './validationJob';

function startImport(
  context: TransferContext,
  modelId: string,
  file: PickedFile,
): void {
  context.scheduler.startJob(modelId, job =>
    runValidationJob(context, job, model => {
      context.records.showChanges(modelId, {}, { phase: 'copying' });
      return copyPickedFile(context.services, file, model);
    }),
  );
}

export async function importFiles(
  context: TransferContext,
  pickedFiles: PickedFile[],
): Promise<AddModelOutcome[]> {
  const { files } = context.services;
  const outcomes: AddModelOutcome[] = [];
  // Read once, because each accepted file starts to use storage at once.
  let freeBytes: number | undefined;
  for (const file of pickedFiles) {
    const requiredBytes = getRequiredBytes(files, file);
    try {
      freeBytes ??= await files.getFreeBytes();
      assertStorageReserve(requiredBytes, freeBytes);
      const modelId = await context.records.insertModel(models =>
        createModelRecord(
          {
            source: 'local',
            sourceUrl: null,
            repoId: null,
            fileName: file.name,
            sizeBytes: file.sizeBytes ?? 0,
          },
          models,
        ),
      );
      freeBytes -= requiredBytes;
      startImport(context, modelId, file);
      outcomes.push({ status: 'added', modelId });
    } catch (error) {
      await deleteInboxCopy(files, file);
      outcomes.push({
        status: 'refused',
        message: describeModelError(toModelError(error)),
      });
    }
  }
  return outcomes;
}

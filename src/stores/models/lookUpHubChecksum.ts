import { parseModelLink } from '../../models/url/parseModelLink';
import { assertUniqueFile } from '../../models/validation/duplicates';
import type { HubClient, HubFile } from '../../types/services/hub';
import type { TransferContext } from './transferContext';

/** Resolves undefined unless `url` is the file of a hub that answers the listing request. */
async function findListedFile(
  hub: HubClient,
  url: string,
  signal: AbortSignal,
): Promise<HubFile | undefined> {
  const link = parseModelLink(url);
  if (link.status === 'refused' || !link.hub?.filePath) {
    return undefined;
  }
  const { repository, filePath } = link.hub;
  // A plain file server can have the same kind of path, and no listing.
  const files = await hub.listFiles(repository, signal).catch(() => []);
  return files.find(file => file.path === filePath);
}

/** Stores the size and SHA-256 that a hub lists for a file that was added by its direct link. */
export async function lookUpHubChecksum(
  { records, services }: TransferContext,
  modelId: string,
  signal: AbortSignal,
): Promise<void> {
  const model = records.getModel(modelId);
  // Once the size is known, the partial file can hold an older version than the listed one.
  if (model?.source !== 'url' || !model.sourceUrl || model.sizeBytes > 0) {
    return;
  }
  const file = await findListedFile(services.hub, model.sourceUrl, signal);
  const expectedSha256 = file?.sha256?.toLowerCase();
  if (file && expectedSha256) {
    assertUniqueFile(expectedSha256, records.getModels());
    await records.saveChanges(modelId, {
      sizeBytes: file.size,
      download: {
        expectedSizeBytes: file.size,
        expectedSha256,
        validator: null,
      },
    });
  }
}

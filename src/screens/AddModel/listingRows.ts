import {
  filterFilesByPath,
  type UnsupportedFile,
} from '../../models/hub/classifyHubFiles';
import type { HubFile } from '../../types/services/hub';
import type { LoadedListing } from './useHubListing';

/** A row's position in its card, which decides its corners and its divider. */
interface RowEdges {
  isFirst: boolean;
  isLast: boolean;
}

export type ListingRow = RowEdges & { key: string } & (
    | { kind: 'supported'; file: HubFile }
    | { kind: 'unsupportedToggle'; fileCount: number }
    | { kind: 'unsupported'; file: UnsupportedFile }
  );

/** Flattens both cards into one list, so that a single virtualized list renders them. */
export function buildListingRows(listing: LoadedListing): ListingRow[] {
  const { filterText, showsUnsupported } = listing;
  const supportedFiles = filterFilesByPath(listing.supportedFiles, filterText);
  const otherFiles = filterFilesByPath(listing.unsupportedFiles, filterText);
  const supportedRows = supportedFiles.map((file, index): ListingRow => ({
    kind: 'supported',
    key: `file:${file.path}`,
    file,
    isFirst: index === 0,
    isLast: index === supportedFiles.length - 1,
  }));
  if (otherFiles.length === 0) {
    return supportedRows;
  }
  const toggleRow: ListingRow = {
    kind: 'unsupportedToggle',
    key: 'toggle',
    fileCount: otherFiles.length,
    isFirst: true,
    isLast: !showsUnsupported,
  };
  const otherRows = (showsUnsupported ? otherFiles : []).map(
    (file, index): ListingRow => ({
      kind: 'unsupported',
      key: `file:${file.path}`,
      file,
      isFirst: false,
      isLast: index === otherFiles.length - 1,
    }),
  );
  return [...supportedRows, toggleRow, ...otherRows];
}

import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import {
  classifyHubFiles,
  type ClassifiedFiles,
} from '../../models/hub/classifyHubFiles';
import { getInitialSelection } from '../../models/hub/linkRouting';
import type { RepositoryLink } from '../../models/url/parseModelLink';
import type { HubRepository } from '../../types/services/hub';

export interface ListingView {
  filterText: string;
  selectedPath: string | null;
  showsUnsupported: boolean;
}

export interface LoadedListing extends ClassifiedFiles, ListingView {
  status: 'loaded';
  repository: HubRepository;
  /** The link set the filter, so the filter field shows even for a short list. */
  isInitiallyFiltered: boolean;
}

type Listing =
  | { status: 'idle' | 'loading' }
  | { status: 'failed'; error: unknown }
  | LoadedListing;

export function useHubListing() {
  const { hub } = useServices();
  const [listing, setListing] = useState<Listing>({ status: 'idle' });
  const abortController = useRef<AbortController | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  async function requestListing(
    link: RepositoryLink,
    signal: AbortSignal,
  ): Promise<Listing> {
    const { repository } = link;
    try {
      const files = classifyHubFiles(await hub.listFiles(repository, signal));
      const selection = getInitialSelection(link, files);
      return {
        status: 'loaded',
        repository,
        ...files,
        ...selection,
        isInitiallyFiltered: selection.filterText !== '',
        showsUnsupported: files.unsupportedFiles.some(
          file => file.path === link.filePath,
        ),
      };
    } catch (error) {
      return { status: 'failed', error };
    }
  }

  /** Resolves null when a later call, `clearListing` or unmounting superseded it. */
  async function loadListing(link: RepositoryLink): Promise<Listing | null> {
    abortController.current?.abort();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setListing({ status: 'loading' });
    const result = await requestListing(link, signal);
    if (signal.aborted) {
      return null;
    }
    setListing(result);
    return result;
  }

  function clearListing() {
    abortController.current?.abort();
    setListing({ status: 'idle' });
  }

  const updateView = useCallback(
    (changes: Partial<ListingView>) =>
      setListing(current =>
        current.status === 'loaded' ? { ...current, ...changes } : current,
      ),
    [],
  );

  return { listing, loadListing, clearListing, updateView };
}

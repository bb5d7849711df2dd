import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDialogs } from '../../components/dialogs';
import { useServices } from '../../hooks/useServices';
import {
  isDefiniteFileLink,
  isFileServerFailure,
} from '../../models/hub/linkRouting';
import {
  parseModelLink,
  type FileLink,
  type ModelLink,
} from '../../models/url/parseModelLink';
import { useHubListing } from './useHubListing';

type AddModelTab = 'hub' | 'direct' | 'import';

export type LinkForm = ReturnType<typeof useLinkForm>;

/**
 * The link that both URL tabs share. A link of the other tab's kind switches
 * tabs; only a press of Download starts a download.
 */
export function useLinkForm(downloadLink: (file: FileLink) => Promise<void>) {
  const { clipboard } = useServices();
  const dialogs = useDialogs();
  const { listing, loadListing, clearListing, updateView } = useHubListing();
  const [tab, setTab] = useState<AddModelTab>('hub');
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  /** Shows the link's repository. Resolves the file instead when the server is not a hub. */
  async function listOrResolveFile(link: ModelLink): Promise<FileLink | null> {
    if (!link.hub) {
      return link.file;
    }
    const result = await loadListing(link.hub);
    if (!result) {
      return null;
    }
    const mayBeFile = tab === 'direct' || isDefiniteFileLink(link);
    if (
      link.file &&
      mayBeFile &&
      result.status === 'failed' &&
      isFileServerFailure(result.error)
    ) {
      clearListing();
      return link.file;
    }
    setTab('hub');
    return null;
  }

  /** Resolves the file that `linkText` names, or null after showing an error or a listing. */
  async function openLink(linkText: string): Promise<FileLink | null> {
    const link = parseModelLink(linkText);
    if (link.status === 'refused') {
      setError(link.message);
      return null;
    }
    Keyboard.dismiss();
    const file =
      tab === 'direct' && isDefiniteFileLink(link)
        ? link.file
        : await listOrResolveFile(link);
    if (file) {
      setTab('direct');
    }
    return file;
  }

  function editText(newText: string) {
    setText(newText);
    setError(null);
    clearListing();
  }

  return {
    tab,
    text,
    error,
    listing,
    updateView,
    editText,
    selectTab(newTab: AddModelTab) {
      setTab(newTab);
      setError(null);
      if (listing.status === 'loading') {
        clearListing();
      }
    },
    async submitLink() {
      const file = await openLink(text);
      if (file && tab === 'direct') {
        await downloadLink(file);
      }
    },
    pasteLink: () =>
      dialogs.runAction("Couldn't read the clipboard", async () => {
        const pastedText = (await clipboard.getText()).trim();
        if (pastedText === '') {
          setError('The clipboard has no text. Copy a link first.');
          return;
        }
        editText(pastedText);
        await openLink(pastedText);
      }),
  };
}

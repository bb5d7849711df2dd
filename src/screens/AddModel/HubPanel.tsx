import WifiOff from 'lucide-react-native/icons/wifi-off';
import {
  Banner,
  Card,
  LoadingMessage,
  SectionLabel,
  TextField,
} from '../../components/ui';
import { describeHubFailure } from '../../models/hub/describeHubFailure';
import { HubError } from '../../types/services/hub';
import { formatCount, formatNumber } from '../../utils/formatQuantity';
import { LinkField } from './LinkField';
import type { LinkForm } from './useLinkForm';

const MIN_FILTERED_FILE_COUNT = 9;

interface Props {
  form: LinkForm;
  /** The number of supported files that pass the filter. */
  matchCount: number;
}

function ListingSummary({ form, matchCount }: Props) {
  const { listing } = form;
  switch (listing.status) {
    case 'idle':
      return null;
    case 'loading':
      return <LoadingMessage message="Listing files…" />;
    case 'failed':
      return listing.error instanceof HubError &&
        listing.error.kind === 'offline' ? (
        <Banner
          tone="warning"
          icon={WifiOff}
          {...describeHubFailure(listing.error)}
        />
      ) : (
        <Banner tone="danger" {...describeHubFailure(listing.error)} />
      );
  }
  const { supportedFiles, filterText } = listing;
  if (supportedFiles.length === 0) {
    return (
      <Banner
        tone="warning"
        title="No GGUF files to run"
        message="Only single-file GGUF models can run. Look for a GGUF conversion of this model, which often has its own repository."
      />
    );
  }
  const total = formatCount(supportedFiles.length, 'supported file');
  return (
    <>
      {(supportedFiles.length >= MIN_FILTERED_FILE_COUNT ||
        listing.isInitiallyFiltered) && (
        <Card>
          <TextField
            label="Filter files"
            placeholder="Q4, instruct…"
            value={filterText}
            hint={matchCount === 0 ? 'No supported file matches.' : undefined}
            enterKeyHint="search"
            onChangeText={text => form.updateView({ filterText: text })}
          />
        </Card>
      )}
      <SectionLabel
        title={
          matchCount === supportedFiles.length
            ? total
            : `${formatNumber(matchCount)} of ${total}`
        }
      />
    </>
  );
}

export function HubPanel({ form, matchCount }: Props) {
  return (
    <>
      <LinkField
        form={form}
        label="Repository URL"
        placeholder="host/owner/repository"
      />
      <ListingSummary form={form} matchCount={matchCount} />
    </>
  );
}

import { Banner, TextButton } from '../../components/ui';
import { useRetrySave } from './useRetrySave';

export function UnsavedBanner() {
  const retrySave = useRetrySave();
  return (
    <Banner
      tone="danger"
      title="This run isn't saved"
      message="The results below may be lost when the app closes. Free some storage, then save again."
    >
      <TextButton label="Save again" tone="danger" onPress={retrySave} />
    </Banner>
  );
}

import { useCallback, useEffect, useState } from 'react';
import {
  Banner,
  RowGroup,
  SectionLabel,
  TextButton,
} from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import type { StorageUsage } from '../../stores/data/dataState';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { StorageUsageCard } from './StorageUsageCard';

export function StorageSection() {
  const getStorageUsage = useAppState('data', state => state.getStorageUsage);
  const [usage, setUsage] = useState<StorageUsage | 'failed' | null>(null);

  const loadUsage = useCallback(() => {
    getStorageUsage().then(setUsage, () => setUsage('failed'));
  }, [getStorageUsage]);
  useEffect(loadUsage, [loadUsage]);

  return (
    <>
      <SectionLabel title="Storage" />
      {usage === 'failed' ? (
        <Banner tone="danger" message="Couldn't measure the storage in use.">
          <TextButton label="Try again" tone="danger" onPress={loadUsage} />
        </Banner>
      ) : (
        <StorageUsageCard usage={usage} />
      )}
      <RowGroup>
        <DeleteAllDataRow onFinished={loadUsage} />
      </RowGroup>
    </>
  );
}

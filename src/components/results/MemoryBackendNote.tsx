import type { RowReport } from '../../benchmark/analysis/rowReports';
import { AppText } from '../ui';

interface Props {
  reports: RowReport[];
}

/** Accompanies memory figures that come from both backends. */
export function MemoryBackendNote({ reports }: Props) {
  const backends = new Set(
    reports.flatMap(({ summary }) => summary.backend ?? []),
  );
  return backends.size > 1 ? (
    <AppText variant="caption" tone="neutral">
      GPU and CPU memory can't be compared.
    </AppText>
  ) : null;
}

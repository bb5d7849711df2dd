import type { RowReport } from '../../benchmark/analysis/rowReports';
import { EqualColumns } from '../ui';
import { MemoryCard } from './MemoryCard';
import { ThermalCard } from './ThermalCard';

interface Props {
  /** The rows with an ok repeat. */
  reports: RowReport[];
}

/** A longer label would wrap in half of a phone's width. */
const MAX_SHORT_LABEL_LENGTH = 12;

export function ResourceCards({ reports }: Props) {
  const hasShortLabels = reports.every(
    ({ label }) => label.length <= MAX_SHORT_LABEL_LENGTH,
  );
  return (
    <EqualColumns minColumnWidth={hasShortLabels ? 164 : 320}>
      <MemoryCard reports={reports} />
      <ThermalCard reports={reports} />
    </EqualColumns>
  );
}

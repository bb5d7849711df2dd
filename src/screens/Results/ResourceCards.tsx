import type { RowReport } from '../../benchmark/analysis/rowReports';
import { EqualColumns } from '../../components/ui';
import { MemoryCard } from './MemoryCard';
import { ThermalCard } from './ThermalCard';

interface Props {
  reports: RowReport[];
}

export function ResourceCards({ reports }: Props) {
  return (
    <EqualColumns minColumnWidth={164}>
      <MemoryCard reports={reports} />
      <ThermalCard reports={reports} />
    </EqualColumns>
  );
}

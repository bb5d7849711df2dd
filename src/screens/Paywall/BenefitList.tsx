import ChartBar from 'lucide-react-native/icons/chart-bar';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import { IconTile, ListRow, RowGroup } from '../../components/ui';

const BENEFITS = [
  {
    icon: InfinityIcon,
    title: 'Unlimited runs',
    subtitle: 'Any plan, as often as you like',
  },
  {
    icon: ChartBar,
    title: 'History and compare',
    subtitle: 'Up to four runs side by side',
  },
  {
    icon: FileSpreadsheet,
    title: 'CSV and JSON export',
    subtitle: 'Every measurement with its settings',
  },
];

export function BenefitList() {
  return (
    <RowGroup>
      {BENEFITS.map(({ icon, ...labels }) => (
        <ListRow
          key={labels.title}
          {...labels}
          leading={<IconTile icon={icon} />}
        />
      ))}
    </RowGroup>
  );
}

import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { buildRunRows } from '../../benchmark/plan/buildRunRows';
import { describeContextOverflow } from '../../benchmark/plan/describeContextOverflow';
import { estimatePlanDuration } from '../../benchmark/plan/estimatePlanDuration';
import { Banner, IconTile, ListRow, RowGroup } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { formatCount, formatDuration } from '../../utils/formatQuantity';
import type { PlanEditor } from './usePlanEditor';

interface Props {
  editor: PlanEditor;
}

/** What running the plan will take, shown once the form is valid. */
export function PlanForecast({ editor: { content } }: Props) {
  const models = useAppState('models', state => state.models);
  const latestCompletedRun = useAppState(
    'history',
    state => state.latestCompletedRun,
  );
  if (!content) {
    return null;
  }
  const rows = buildRunRows(content, models);
  const contextWarning = describeContextOverflow(content, rows);
  const { measurementCount, durationMs, isMeasured } = estimatePlanDuration(
    rows,
    content,
    latestCompletedRun,
  );
  const basis = isMeasured ? 'from the latest run' : 'from the file sizes';
  return (
    <>
      {contextWarning ? (
        <Banner tone="warning" icon={TriangleAlert} message={contextWarning} />
      ) : null}
      <RowGroup>
        <ListRow
          title={`About ${formatDuration(Math.max(1000, durationMs))}`}
          subtitle={`${formatCount(measurementCount, 'measurement')}, estimated ${basis}`}
          leading={<IconTile icon={Timer} tone="neutral" />}
        />
      </RowGroup>
    </>
  );
}

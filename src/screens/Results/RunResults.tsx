import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { memo } from 'react';
import { listRowReports } from '../../benchmark/analysis/rowReports';
import { FreeRunNote } from '../../components/FreeRunNote';
import {
  Button,
  EqualColumns,
  IconButton,
  Screen,
  ScreenScroll,
  SplitColumns,
} from '../../components/ui';
import type { BenchmarkRun } from '../../types/run';
import { formatDateTime } from '../../utils/formatDate';
import { BestSettingsCard } from './BestSettingsCard';
import { ConclusionCard } from '../../components/results/ConclusionCard';
import { ConditionsCard } from './ConditionsCard';
import { RequirementsCard } from './RequirementsCard';
import { ResourceCards } from '../../components/results/ResourceCards';
import { ResultDetailCards } from './ResultDetailCards';
import { RowDetails } from './RowDetails';
import { TimingCard } from '../../components/results/TimingCard';
import { UnsavedBanner } from './UnsavedBanner';
import { useResultActions } from './useResultActions';

interface Props {
  run: BenchmarkRun;
  isUnsaved: boolean;
  onBack: () => void;
}

export const RunResults = memo(function RunResultsContent({
  run,
  isUnsaved,
  onBack,
}: Props) {
  const actions = useResultActions(run, isUnsaved);
  const reports = listRowReports(run);
  const measuredReports = reports.filter(report => report.summary.okCount > 0);
  const hasMeasurements = measuredReports.length > 0;
  return (
    <Screen
      width={hasMeasurements ? 'wide' : 'form'}
      title={run.planNameSnapshot}
      subtitle={`${run.environment.device.modelName} · ${formatDateTime(run.startedAt)}`}
      onBack={onBack}
      trailingAction={
        <IconButton
          icon={Ellipsis}
          label="More actions"
          onPress={actions.showMenu}
        />
      }
      footer={
        <>
          <FreeRunNote />
          <EqualColumns>
            <Button
              label="Export CSV"
              variant="secondary"
              icon={Share}
              isBusy={actions.isExporting}
              onPress={actions.exportCsv}
            />
            <Button
              label="Run again"
              icon={RotateCw}
              onPress={actions.runAgain}
            />
          </EqualColumns>
        </>
      }
    >
      <ScreenScroll>
        {isUnsaved && <UnsavedBanner />}
        <ConclusionCard run={run} />
        {hasMeasurements ? (
          <SplitColumns
            first={
              <>
                <TimingCard run={run} reports={reports} Details={RowDetails} />
                <ResourceCards reports={measuredReports} />
                <BestSettingsCard run={run} reports={reports} />
                <RequirementsCard run={run} reports={measuredReports} />
              </>
            }
            second={
              <>
                <ResultDetailCards run={run} reports={measuredReports} />
                <ConditionsCard run={run} />
              </>
            }
          />
        ) : (
          <>
            <TimingCard run={run} reports={reports} />
            <ConditionsCard run={run} />
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
});

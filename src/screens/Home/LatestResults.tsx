import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Gauge from 'lucide-react-native/icons/gauge';
import { describeConclusion } from '../../benchmark/analysis/describeConclusion';
import { formatLeaderSpeed } from '../../components/results/formatLeaderSpeed';
import { IconTile, ListRow, RowGroup, SectionLabel } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import type { AppNavigation } from '../../navigation/routes';
import type { BenchmarkRun } from '../../types/run';

/** The latest run, and the latest completed one when that is older, so that a free user's result stays reachable. */
export function LatestResults() {
  const navigation = useNavigation<AppNavigation>();
  const latestRun = useAppState('history', state => state.latestRun);
  const latestCompletedRun = useAppState(
    'history',
    state => state.latestCompletedRun,
  );
  const runs = [
    latestRun?.id === latestCompletedRun?.id ? null : latestRun,
    latestCompletedRun,
  ].filter(
    (run): run is BenchmarkRun => run !== null && run.status !== 'running',
  );
  if (runs.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel
        title={runs.length === 1 ? 'Latest result' : 'Latest results'}
      />
      <RowGroup>
        {runs.map(run => {
          const { title, tone } = describeConclusion(run);
          const speed = formatLeaderSpeed(run, title);
          return (
            <ListRow
              key={run.id}
              title={title}
              subtitle={
                speed
                  ? `${run.planNameSnapshot} · ${speed}`
                  : run.planNameSnapshot
              }
              leading={
                <IconTile
                  icon={
                    run.status === 'completed' && tone !== 'danger'
                      ? Gauge
                      : CircleAlert
                  }
                  tone={tone}
                />
              }
              hasChevron
              onPress={() => navigation.navigate('Results', { runId: run.id })}
            />
          );
        })}
      </RowGroup>
    </>
  );
}

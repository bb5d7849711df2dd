import Check from 'lucide-react-native/icons/check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';
import type { RowReport } from '../../benchmark/analysis/rowReports';
import { useDialogs } from '../../components/dialogs';
import { Badge, Button } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { areLoadSettingsEqual } from '../../types/loadSettings';
import { useRowModel } from './useRowModel';

interface Props {
  report: RowReport;
}

/** Saves the row's load settings to its model. */
export function ApplySettingsButton({ report: { row } }: Props) {
  const dialogs = useDialogs();
  const model = useRowModel(row);
  const updateModel = useAppState('models', state => state.updateModel);
  if (!model) {
    return null;
  }
  return (
    <View aria-live="polite">
      {areLoadSettingsEqual(model, row.loadSettings) ? (
        <View style={styles.status}>
          <Badge label="These settings are in use" tone="accent" icon={Check} />
        </View>
      ) : (
        <Button
          label="Use these settings"
          variant="secondary"
          icon={SlidersHorizontal}
          onPress={() =>
            dialogs.runAction("Couldn't save the settings", () =>
              updateModel(model.id, row.loadSettings),
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-start' },
});

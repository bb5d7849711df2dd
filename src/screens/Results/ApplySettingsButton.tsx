import Check from 'lucide-react-native/icons/check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { RowReport } from '../../benchmark/analysis/rowReports';
import { useDialogs } from '../../components/dialogs';
import { Badge, Button } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { areLoadSettingsEqual } from '../../types/loadSettings';
import { useRowModel } from '../../components/results/useRowModel';

interface Props {
  report: RowReport;
}

const IN_USE_TEXT = 'These settings are in use';

/** Saves the row's load settings to its model. */
export function ApplySettingsButton({ report: { row } }: Props) {
  const dialogs = useDialogs();
  const model = useRowModel(row);
  const updateModel = useAppState('models', state => state.updateModel);
  if (!model) {
    return null;
  }
  if (areLoadSettingsEqual(model, row.loadSettings)) {
    return (
      <View style={styles.status}>
        <Badge label={IN_USE_TEXT} tone="accent" icon={Check} />
      </View>
    );
  }
  const applySettings = () =>
    dialogs.runAction("Couldn't save the settings", async () => {
      await updateModel(model.id, row.loadSettings);
      AccessibilityInfo.announceForAccessibility(IN_USE_TEXT);
    });
  return (
    <Button
      label="Use these settings"
      variant="secondary"
      icon={SlidersHorizontal}
      onPress={applySettings}
    />
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-start' },
});

import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { RunSelection } from '../../benchmark/export/writeExportFile';
import { useRunExport } from '../../hooks/useRunExport';
import { MIN_TOUCH_SIZE, useColors } from '../../theme';
import { IconButton } from '../ui';

interface Props {
  label: string;
  selection: RunSelection;
}

/** A title bar action that shows a spinner while the file is written. */
export function ExportButton({ label, selection }: Props) {
  const colors = useColors();
  const { exportRuns, isExporting } = useRunExport();
  return isExporting ? (
    <ActivityIndicator
      aria-label="Exporting"
      color={colors.accent}
      style={styles.spinner}
    />
  ) : (
    <IconButton
      icon={Share}
      label={label}
      onPress={() => exportRuns(selection)}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});

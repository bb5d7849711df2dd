import Braces from 'lucide-react-native/icons/braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useRef, useState } from 'react';
import type { ExportFormat } from '../benchmark/export/exportEncoder';
import type { RunSelection } from '../benchmark/export/writeExportFile';
import { useDialogs, type DialogOption } from '../components/dialogs';
import { useAppStores } from './useAppStores';
import { usePremiumGate } from './usePremiumGate';

const FORMAT_OPTIONS: DialogOption<ExportFormat>[] = [
  {
    value: 'csv',
    label: 'CSV',
    description: 'One row for each measurement, for spreadsheets',
    icon: FileSpreadsheet,
  },
  {
    value: 'json',
    label: 'JSON',
    description: 'Everything recorded, including the time series',
    icon: Braces,
  },
];

interface RunExport {
  /** Opens the Paywall for a free user, and asks for the format when `format` is omitted. */
  exportRuns(selection: RunSelection, format?: ExportFormat): void;
  isExporting: boolean;
}

export function useRunExport(): RunExport {
  const { history } = useAppStores();
  const dialogs = useDialogs();
  const { requirePremium } = usePremiumGate();
  const [isExporting, setIsExporting] = useState(false);
  // A double tap arrives before `isExporting` has disabled the button.
  const isExportingRef = useRef(false);

  async function shareRuns(selection: RunSelection, format?: ExportFormat) {
    const chosenFormat =
      format ??
      (await dialogs.showMenu({ title: 'Export as', options: FORMAT_OPTIONS }));
    if (chosenFormat === null || isExportingRef.current) {
      return;
    }
    isExportingRef.current = true;
    setIsExporting(true);
    await dialogs.runAction("Couldn't export", () =>
      history
        .getState()
        .exportRuns(selection, chosenFormat)
        .finally(() => {
          isExportingRef.current = false;
          setIsExporting(false);
        }),
    );
  }

  return {
    isExporting,
    exportRuns: (selection, format) =>
      requirePremium('export', () => shareRuns(selection, format)),
  };
}

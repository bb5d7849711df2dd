import { useState } from 'react';
import { View } from 'react-native';
import { findDifferenceIndex } from '../../benchmark/analysis/outputEvidence';
import type { RowReport } from '../../benchmark/analysis/rowReports';
import { AppText, EqualColumns, SeriesDot } from '../../components/ui';
import { formatNumber } from '../../utils/formatQuantity';
import { OutputSelector } from './OutputSelector';
import { OutputText } from './OutputText';

interface RowOutput {
  report: RowReport;
  text: string;
}

interface Props {
  /** Two or more. */
  outputs: RowOutput[];
}

const SIDES = ['left', 'right'] as const;

export function OutputComparison({ outputs }: Props) {
  const [selection, setSelection] = useState({ left: 0, right: 1 });
  const left = outputs[selection.left];
  const right = outputs[selection.right];
  if (!left || !right) {
    return null;
  }
  const differenceIndex = findDifferenceIndex(left.text, right.text);
  const options = outputs.map(({ report }) => ({ label: report.label }));
  return (
    <View>
      <AppText variant="footnote" tone="neutral">
        {differenceIndex === null
          ? 'These outputs are identical.'
          : `They differ from character ${formatNumber(differenceIndex + 1)}.`}
      </AppText>
      <EqualColumns minColumnWidth={110}>
        {SIDES.map(side => {
          const { report, text } = { left, right }[side];
          return (
            <View key={side}>
              <OutputSelector
                title={`Output on the ${side}`}
                options={options}
                selectedIndex={selection[side]}
                leading={<SeriesDot seriesIndex={report.row.seriesIndex} />}
                onSelect={index =>
                  setSelection({ ...selection, [side]: index })
                }
              />
              <OutputText text={text} differenceIndex={differenceIndex} />
            </View>
          );
        })}
      </EqualColumns>
    </View>
  );
}

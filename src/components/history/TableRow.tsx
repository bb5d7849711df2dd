import { getRunLetter } from '../../benchmark/compare/compareRuns';
import { AppText, Divider } from '../ui';
import { TableLine } from './TableLine';
import type { ChangeLabel, TableRowContent } from './listTableRows';

interface Props {
  row: TableRowContent;
  /** Puts the one change in a last column, instead of each change under its figure. */
  hasChangeColumn: boolean;
}

function renderChange(change: ChangeLabel | null | undefined) {
  return (
    change && (
      <AppText variant="footnote" tone={change.tone} isBold isFigure>
        {change.text}
      </AppText>
    )
  );
}

export function TableRow({ row: { label, cells }, hasChangeColumn }: Props) {
  const spokenCells = cells.map(({ text, change }, runIndex) =>
    [`run ${getRunLetter(runIndex)} ${text}`, change?.spokenText]
      .filter(Boolean)
      .join(', '),
  );
  const figures = cells.map(({ text, change }) => (
    <>
      <AppText variant="footnote" isFigure>
        {text}
      </AppText>
      {!hasChangeColumn && renderChange(change)}
    </>
  ));
  const onlyChange = cells.find(cell => cell.change)?.change;
  return (
    <>
      <Divider />
      <TableLine
        accessible
        role="group"
        aria-label={`${label}: ${spokenCells.join('; ')}`}
        label={
          <AppText variant="footnote" tone="neutral">
            {label}
          </AppText>
        }
        cells={
          hasChangeColumn ? [...figures, renderChange(onlyChange)] : figures
        }
      />
    </>
  );
}

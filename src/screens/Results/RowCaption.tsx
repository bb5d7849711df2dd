import { AppText } from '../../components/ui';
import type { RunRow } from '../../types/run';

interface Props {
  row: RunRow;
}

/** A one-line label for narrow cards. Both ends stay, since variants of a model differ in their suffix. */
export function RowCaption({ row }: Props) {
  return (
    <AppText
      variant="caption"
      tone="neutral"
      numberOfLines={1}
      ellipsizeMode="middle"
    >
      {[row.sweepLabel, row.targetName].filter(Boolean).join(' · ')}
    </AppText>
  );
}

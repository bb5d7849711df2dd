import type { ComponentProps } from 'react';
import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';

interface Props extends Omit<
  ComponentProps<typeof ListRow>,
  'role' | 'leading'
> {
  role: 'checkbox' | 'radio';
  isSelected: boolean;
}

export function ChoiceRow({ isSelected, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      aria-checked={isSelected}
      leading={<SelectionMark isSelected={isSelected} />}
    />
  );
}

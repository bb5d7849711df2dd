import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { ListRow } from './ListRow';

interface Props extends Omit<
  ComponentProps<typeof ListRow>,
  'onPress' | 'hasChevron'
> {
  isInitiallyExpanded?: boolean;
  /** Keeps the content visible, for example while it contains an error. */
  isForcedOpen?: boolean;
  children: ReactNode;
}

/** A row of a `RowGroup` that expands. Its children are not rendered while it is collapsed. */
export function Disclosure({
  isInitiallyExpanded = false,
  isForcedOpen,
  children,
  ...rowProps
}: Props) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (isForcedOpen && !isExpanded) {
    setIsExpanded(true);
  }
  return (
    <View>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        hasChevron
      />
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.lg,
  },
});

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Divider, Touchable } from '../../components/ui';
import { MIN_TOUCH_SIZE, RADIUS, SPACE, useColors } from '../../theme';
import { formatCount } from '../../utils/formatQuantity';
import type { ListingRow } from './listingRows';
import { SupportedFileRow } from './SupportedFileRow';
import type { ListingView } from './useHubListing';

interface Props {
  row: ListingRow;
  isSelected: boolean;
  onChangeView: (changes: Partial<ListingView>) => void;
}

function RowContent({ row, isSelected, onChangeView }: Props) {
  const colors = useColors();
  switch (row.kind) {
    case 'supported':
      return (
        <SupportedFileRow
          file={row.file}
          isSelected={isSelected}
          onSelect={() => onChangeView({ selectedPath: row.file.path })}
        />
      );
    case 'unsupportedToggle': {
      const isExpanded = !row.isLast;
      const Chevron = isExpanded ? ChevronUp : ChevronDown;
      const label = `${formatCount(row.fileCount, 'other file')} ${row.fileCount === 1 ? 'is' : 'are'} not supported`;
      return (
        <Touchable
          aria-label={label}
          aria-expanded={isExpanded}
          onPress={() => onChangeView({ showsUnsupported: !isExpanded })}
          style={[styles.content, styles.toggle]}
        >
          <AppText variant="footnote" tone="neutral" style={styles.label}>
            {label}
          </AppText>
          <Chevron size={18} color={colors.mutedText} />
        </Touchable>
      );
    }
    case 'unsupported':
      return (
        <View accessible style={styles.content}>
          <AppText variant="footnote">{row.file.path}</AppText>
          <AppText variant="footnote" tone="neutral">
            {row.file.reason}
          </AppText>
        </View>
      );
  }
}

export const ListingRowView = memo(function ListingRowFrame(props: Props) {
  const { isFirst, isLast } = props.row;
  const backgroundColor = useColors().card;
  return (
    <View
      style={[
        { backgroundColor },
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      {!isFirst && <Divider />}
      <RowContent {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  firstRow: {
    marginTop: SPACE.md,
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
  },
  lastRow: {
    borderBottomLeftRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
  },
  content: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  label: { flex: 1 },
});

import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDialogs } from '../../components/dialogs';
import { AppText, Touchable } from '../../components/ui';
import { MIN_TOUCH_SIZE, SPACE, useColors } from '../../theme';

interface Props {
  /** The menu's title, and the start of the accessible name. */
  title: string;
  options: { label: string; description?: string }[];
  selectedIndex: number;
  leading?: ReactNode;
  onSelect: (index: number) => void;
}

/** Shows the selected option, and opens a menu of all of them. */
export function OutputSelector(props: Props) {
  const { title, options, selectedIndex, leading, onSelect } = props;
  const colors = useColors();
  const dialogs = useDialogs();
  const selectedLabel = options[selectedIndex]?.label;

  async function chooseOption() {
    const chosenIndex = await dialogs.showMenu({
      title,
      options: options.map((option, index) => ({
        ...option,
        value: index,
        isSelected: index === selectedIndex,
      })),
    });
    if (chosenIndex !== null) {
      onSelect(chosenIndex);
    }
  }

  return (
    <Touchable
      aria-label={`${title}: ${selectedLabel}`}
      onPress={chooseOption}
      style={styles.selector}
    >
      {leading}
      <AppText
        variant="footnote"
        isBold
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.label}
      >
        {selectedLabel}
      </AppText>
      <ChevronsUpDown size={14} color={colors.mutedText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  selector: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  label: { flexShrink: 1 },
});

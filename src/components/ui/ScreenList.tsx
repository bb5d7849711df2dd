import { FlatList, type FlatListProps } from 'react-native';
import { useScreenLayout } from './Screen';

/** A `Screen`'s virtualized content. */
export function ScreenList<Item>({
  contentContainerStyle,
  ...listProps
}: FlatListProps<Item>) {
  const { contentStyle } = useScreenLayout();
  return (
    <FlatList
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      {...listProps}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
    />
  );
}

import {
  FlatList,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { KeyboardScrollView } from './KeyboardScrollView';
import { useScreenLayout } from './Screen';

function renderScrollView(props: ScrollViewProps) {
  return <KeyboardScrollView {...props} />;
}

/** A `Screen`'s virtualized content. */
export function ScreenList<Item>({
  contentContainerStyle,
  ...listProps
}: FlatListProps<Item>) {
  const { contentStyle } = useScreenLayout();
  return (
    <FlatList
      windowSize={7}
      renderScrollComponent={renderScrollView}
      {...listProps}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
    />
  );
}

import X from 'lucide-react-native/icons/x';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_MAX_WIDTH, RADIUS, SPACE, useColors } from '../../theme';
import {
  AppText,
  Divider,
  IconButton,
  IconTile,
  ListRow,
  SelectionMark,
} from '../ui';
import type { DialogBodyProps } from './dialogRequest';

export function MenuBody({ request, onChoose }: DialogBodyProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.sheet,
        {
          backgroundColor: colors.card,
          borderColor: colors.divider,
          paddingBottom: insets.bottom + SPACE.sm,
        },
      ]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {request.title}
          </AppText>
          {request.message ? (
            <AppText variant="footnote" tone="neutral">
              {request.message}
            </AppText>
          ) : null}
        </View>
        <IconButton
          icon={X}
          label="Close"
          tone="neutral"
          onPress={() => onChoose(null)}
        />
      </View>
      <Divider />
      <FlatList
        data={request.options}
        ItemSeparatorComponent={Divider}
        style={styles.list}
        renderItem={({ item: option, index }) => {
          const tone = option.isDestructive ? 'danger' : undefined;
          const isChoice = option.isSelected !== undefined;
          return (
            <ListRow
              role={isChoice ? 'radio' : 'button'}
              aria-checked={option.isSelected}
              title={option.label}
              titleTone={tone}
              subtitle={option.description}
              leading={
                isChoice ? (
                  <SelectionMark isSelected={option.isSelected === true} />
                ) : (
                  option.icon && <IconTile icon={option.icon} tone={tone} />
                )
              }
              disabled={option.isDisabled}
              onPress={() => onChoose(index)}
            />
          );
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH.form,
    maxHeight: '85%',
    alignSelf: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.sm,
    paddingLeft: SPACE.lg,
  },
  titles: { flex: 1, gap: 2, paddingVertical: SPACE.xs },
  list: { flexGrow: 0 },
});

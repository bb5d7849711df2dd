import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColors } from '../../theme';
import { AppText, Button } from '../ui';
import type { DialogBodyProps } from './dialogRequest';

export function DialogBody({ request, onChoose }: DialogBodyProps) {
  const colors = useColors();
  return (
    <ScrollView
      style={[
        styles.dialog,
        { backgroundColor: colors.card, borderColor: colors.divider },
      ]}
      contentContainerStyle={styles.content}
    >
      <View style={styles.stack}>
        <AppText role="heading" variant="title" align="center">
          {request.title}
        </AppText>
        {request.message ? (
          <AppText tone="neutral" align="center">
            {request.message}
          </AppText>
        ) : null}
      </View>
      <View style={styles.stack}>
        {request.options.map((option, index) => (
          <Button
            key={option.label}
            label={option.label}
            variant={option.isDestructive ? 'danger' : 'primary'}
            onPress={() => onChoose(index)}
          />
        ))}
        <Button
          label={request.cancelLabel ?? 'Cancel'}
          variant="secondary"
          onPress={() => onChoose(null)}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.lg,
  },
  content: { gap: SPACE.xl, padding: SPACE.xl },
  stack: { gap: SPACE.sm },
});

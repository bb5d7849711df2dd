import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, useColors } from '../../theme';
import { AppText } from './AppText';

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Selectable monospace text, for model output and reports. */
export function CodeBox({ style, children }: Props) {
  return (
    <View style={[styles.box, { backgroundColor: useColors().field }, style]}>
      <AppText variant="code" selectable>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: SPACE.md, borderRadius: RADIUS.sm },
});

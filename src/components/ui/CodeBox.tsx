import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColors } from '../../theme';
import { AppText } from './AppText';

interface Props {
  children: ReactNode;
}

/** Selectable monospace text, for hashes, URLs and reports. */
export function CodeBox({ children }: Props) {
  return (
    <View style={[styles.box, { backgroundColor: useColors().field }]}>
      <AppText variant="code" selectable>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: SPACE.md, borderRadius: RADIUS.sm },
});

import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme';

export function Divider() {
  return (
    <View style={[styles.divider, { backgroundColor: useColors().divider }]} />
  );
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth },
});

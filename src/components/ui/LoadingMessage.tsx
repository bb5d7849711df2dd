import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACE, useColors } from '../../theme';
import { AppText } from './AppText';

interface Props {
  message: string;
}

export function LoadingMessage({ message }: Props) {
  useAnnouncement(message);
  return (
    <View accessible role="status" style={styles.container}>
      <ActivityIndicator aria-hidden color={useColors().accent} />
      <AppText variant="footnote" tone="neutral" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.xxl,
  },
});

import { useAppState } from '../hooks/useAppState';
import { AppText } from './ui';

/** Accompanies every Run control while the free run is unused. */
export function FreeRunNote() {
  const hasFreeRun = useAppState(
    'premium',
    state => !state.isPremium && !state.isFreeRunUsed,
  );
  return hasFreeRun ? (
    <AppText variant="footnote" tone="neutral" align="center">
      Completing a run uses your one free run.
    </AppText>
  ) : null;
}

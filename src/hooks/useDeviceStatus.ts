import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { DeviceStatus } from '../types/services/deviceMonitor';
import { useAppState } from './useAppState';

const POLL_INTERVAL_MS = 3000;

/** Returns free RAM and thermal state, refreshed while the calling screen is focused. */
export function useDeviceStatus(): DeviceStatus {
  const refreshStatus = useAppState('device', state => state.refreshStatus);
  useFocusEffect(
    useCallback(() => {
      refreshStatus();
      const timer = setInterval(refreshStatus, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refreshStatus]),
  );
  return useAppState('device', state => state.status);
}

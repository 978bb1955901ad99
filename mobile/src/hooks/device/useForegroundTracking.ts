import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { setForeground } from '../../store/deviceSlice';
import { useAppDispatch } from '../useAppStore';

/** Mirrors the app's foreground state into the store and the query cache. */
export function useForegroundTracking(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    function applyStatus(status: AppStateStatus): void {
      const isForeground = status !== 'background';
      dispatch(setForeground(isForeground));
      focusManager.setFocused(isForeground);
    }
    // The store outlives an Android activity, and a new one resumes before this effect runs.
    applyStatus(AppState.currentState);
    const subscription = AppState.addEventListener('change', applyStatus);
    return () => subscription.remove();
  }, [dispatch]);
}

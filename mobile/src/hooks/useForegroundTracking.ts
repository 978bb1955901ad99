import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { setForeground } from '../store/deviceSlice';
import { useAppDispatch } from './useAppStore';

/** Mirrors the app's foreground state into the store and the query cache. */
export function useForegroundTracking(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      const isForeground = status !== 'background';
      dispatch(setForeground(isForeground));
      focusManager.setFocused(isForeground);
    });
    return () => subscription.remove();
  }, [dispatch]);
}

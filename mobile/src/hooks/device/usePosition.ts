import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { PositionFix } from '../../native/services';
import { setLastFix } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useServices } from '../useServices';
import { usePermission, type Permission } from './usePermission';

export interface PositionState {
  /** The last known fix, which may be old; null without permission. */
  fix: PositionFix | null;
  /** The location service reported an error and no fix since. */
  hasFailed: boolean;
  permission: Permission;
}

/** Watches the position while `isEnabled` and the screen is visible. Never prompts by itself. */
export function usePosition(isEnabled = true): PositionState {
  const { location } = useServices();
  const dispatch = useAppDispatch();
  const permission = usePermission('location');
  const isForeground = useAppSelector((state) => state.device.isForeground);
  const isAllowed = isEnabled && permission.status === 'granted';
  const fix = useAppSelector((state) => (isAllowed ? state.device.lastFix : null));
  const [hasFailed, setHasFailed] = useState(false);

  const isWatching = isAllowed && isForeground;
  useFocusEffect(
    useCallback(() => {
      if (!isWatching) return undefined;
      return location.watchPosition(
        (nextFix) => {
          setHasFailed(false);
          dispatch(setLastFix(nextFix));
        },
        () => setHasFailed(true),
      );
    }, [dispatch, isWatching, location]),
  );

  return { fix, hasFailed, permission };
}

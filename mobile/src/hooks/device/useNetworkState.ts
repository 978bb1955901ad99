import type { NetworkState } from '../../native/services';
import { useAppSelector } from '../useAppStore';

export function useNetworkState(): NetworkState {
  return useAppSelector((state) => state.device.network);
}

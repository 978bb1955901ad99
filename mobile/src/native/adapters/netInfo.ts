import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkService } from '../services';

export function createNetworkService(): NetworkService {
  // By default the library polls a Google server on iOS. The API client detects captive portals.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS does not report the changes that happen while the app is in the background.
  AppState.addEventListener('change', (status) => {
    if (status === 'active') void NetInfo.refresh();
  });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener({
          // null means undetermined, in which case a request is worth attempting.
          isConnected: state.isConnected !== false,
          // Another phone's hotspot is Wi-Fi too, but uses that phone's data allowance.
          isWifi: state.type === NetInfoStateType.wifi && !state.details.isConnectionExpensive,
        }),
      ),
  };
}

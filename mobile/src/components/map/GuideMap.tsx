import { useNetworkState } from '../../hooks/device/useNetworkState';
import { useServices } from '../../hooks/useServices';
import type { MapProps } from '../../native/mapProps';
import { OfflineMap } from './OfflineMap';

/** Shows the online map when the build has one and the phone is connected. */
export function GuideMap(props: MapProps) {
  const { OnlineMap } = useServices();
  const { isConnected } = useNetworkState();
  return OnlineMap && isConnected ? <OnlineMap {...props} /> : <OfflineMap {...props} />;
}

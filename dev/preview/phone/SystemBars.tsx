import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import { useSyncExternalStore } from 'react';
import { switches } from '../sharedState';
import { useSimulatedMinute } from '../useSimulatedMinute';

const NETWORK_ICONS = { wifi: Wifi, cellular: Signal, offline: Plane };

export function SystemBars() {
  const { network } = useSyncExternalStore(switches.subscribe, switches.get);
  const time = useSimulatedMinute().toLocaleTimeString('en-GB', { timeStyle: 'short' });
  const NetworkIcon = NETWORK_ICONS[network];
  return (
    <div className="system-bars" aria-hidden>
      {/* Generated content keeps the time out of the tests' text queries. */}
      <div className="status-bar" data-time={time}>
        <NetworkIcon size={17} color="white" />
        <BatteryMedium size={22} color="white" />
      </div>
      <div className="home-bar" />
    </div>
  );
}

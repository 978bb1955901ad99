import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { createApp } from '../../../mobile/src/App';
import { createPreviewServices } from '../services/createPreviewServices';
import { pressNotification } from '../services/notifications';
import { eraseAppData } from '../services/persistence';
import { log, subscribeToSwitch, switches } from '../sharedState';
import { suppressClicksAfterDrag } from './dragClicks';
import { reportFontScale } from './fontScale';
import { interceptTraffic } from './offlineTraffic';
import './phone.css';
import { applySafeAreaInsets } from './safeArea';
import { SystemBars } from './SystemBars';
import { applyTextScale } from './textScale';

async function resetInstall(): Promise<void> {
  await eraseAppData();
  log.update({ entries: [] });
  window.location.reload();
}

export async function startPhone(): Promise<void> {
  const services = await createPreviewServices();
  interceptTraffic();
  applySafeAreaInsets();
  reportFontScale();
  applyTextScale();
  suppressClicksAfterDrag();

  // A user changes permissions and the clock in the system settings, then returns to the app.
  subscribeToSwitch(
    (state) => [state.permissions, state.clockOffsetMs],
    () => document.dispatchEvent(new Event('visibilitychange')),
  );

  // The cold start benchmark measures from this mark.
  performance.mark('createApp');
  const App = createApp(services);
  AppRegistry.registerComponent('Vieiro', () => App);
  AppRegistry.runApplication('Vieiro', { rootTag: document.getElementById('root') });
  createRoot(document.body.appendChild(document.createElement('div'))).render(<SystemBars />);

  window.vieiroPreview = {
    getSwitches: switches.get,
    setSwitches: switches.update,
    getLog: () => log.get().entries,
    pressNotification,
    resetInstall,
  };
}

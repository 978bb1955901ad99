import { render } from '@testing-library/react-native';
import { createApp } from '../../src/App';
import type { Services } from '../../src/native/services';
import type { Settings } from '../../src/store/settingsSlice';

/** Renders the whole app. Without `settings`, it starts as on first run. */
export async function renderApp(services: Services, settings?: Partial<Settings>): Promise<void> {
  if (settings) {
    const persisted = { settings: JSON.stringify({ lang: 'en', isOnboarded: true, ...settings }) };
    await services.settingsStorage.setItem('persist:vieiro', JSON.stringify(persisted));
  }
  const App = createApp(services);
  render(<App />);
}

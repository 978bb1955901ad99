import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';

import { FormatterProvider } from '../../src/hooks/format/useFormat';
import { updateSettings } from '../../src/store/settingsSlice';
import { createFakeDevice } from '../support/fakeServices';
import { startRuntime } from '../support/startRuntime';

/** Renders `element` in English and lays out the view `testId` at 400 by 400 pt. */
export async function renderMeasured(element, testId, settings = {}) {
  const { store, i18n } = await startRuntime((await createFakeDevice()).services);
  store.dispatch(updateSettings({ lang: 'en', ...settings }));
  const wrapper = ({ children }) => (
    <GestureHandlerRootView>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <FormatterProvider>{children}</FormatterProvider>
        </I18nextProvider>
      </StoreProvider>
    </GestureHandlerRootView>
  );
  render(element, { wrapper });
  const nativeEvent = { layout: { x: 0, y: 0, width: 400, height: 400 } };
  await act(async () => fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent }));
}

import { act, fireEvent, screen } from '@testing-library/react-native';
import Bed from 'lucide-react-native/icons/bed';
import { GestureDetector } from 'react-native-gesture-handler';

import { OfflineMap } from '../../src/components/map/OfflineMap';
import { renderMeasured } from './renderMeasured';

const SARRIA = { lat: 42.777, lng: -7.415 };
const PORTOMARIN = { lat: 42.807, lng: -7.616 };
const STAGE_POINTS = [SARRIA, PORTOMARIN];
const HOSTEL = { ...SARRIA, id: 'hostel', label: 'Hostel', color: '#00707A', Icon: Bed };
const CAFE = { ...HOSTEL, id: 'cafe', label: 'Café', lat: 42.778 };

function createMap(props) {
  return <OfflineMap focusPoints={STAGE_POINTS} accessibilityLabel="Stage map" {...props} />;
}

function renderMap(props) {
  return renderMeasured(createMap(props), 'offline-map');
}

function getScaleLabel() {
  return screen.getByTestId('map-scale', { includeHiddenElements: true });
}

async function zoomIn() {
  const nativeEvent = { actionName: 'zoomIn' };
  fireEvent(screen.getByRole('img', { name: 'Stage map' }), 'accessibilityAction', { nativeEvent });
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it('reports a pressed pin', async () => {
  const onPressPin = jest.fn();
  await renderMap({ pins: [HOSTEL], onPressPin });
  fireEvent.press(screen.getByRole('button', { name: 'Hostel' }));
  expect(onPressPin).toHaveBeenCalledWith('hostel');
});

it('announces the selected pin', async () => {
  await renderMap({ pins: [HOSTEL], selectedPinId: 'hostel', onPressPin: jest.fn() });
  expect(screen.getByRole('button', { name: 'Hostel' })).toBeExpanded();
});

it('shows the pins of a pressed cluster', async () => {
  await renderMap({ pins: [HOSTEL, CAFE], onPressPin: jest.fn() });
  fireEvent.press(screen.getByRole('button', { name: 'Places here: 2. Zoom in' }));
  expect(await screen.findByRole('button', { name: 'Café' })).toBeOnTheScreen();
});

it('reports a press on the background', async () => {
  const onPressBackground = jest.fn();
  await renderMap({ onPressBackground });
  fireEvent.press(screen.getByRole('img', { name: 'Stage map' }));
  expect(onPressBackground).toHaveBeenCalledTimes(1);
});

it('zooms by a screen reader action', async () => {
  await renderMap();
  expect(getScaleLabel()).toHaveTextContent('3 km');
  await zoomIn();
  expect(getScaleLabel()).toHaveTextContent('2 km');
});

it("keeps the user's zoom when the position changes", async () => {
  await renderMap();
  await zoomIn();
  screen.rerender(createMap({ position: SARRIA }));
  expect(getScaleLabel()).toHaveTextContent('2 km');
});

it('fits new focus points after the user has zoomed', async () => {
  await renderMap();
  await zoomIn();
  screen.rerender(createMap({ focusPoints: [SARRIA] }));
  expect(getScaleLabel()).toHaveTextContent('200 m');
});

it.each([
  [true, 1],
  [false, 0],
])('with isInteractive %s, attaches %d gesture detectors', async (isInteractive, expectedCount) => {
  await renderMap({ isInteractive });
  expect(screen.UNSAFE_queryAllByType(GestureDetector)).toHaveLength(expectedCount);
});

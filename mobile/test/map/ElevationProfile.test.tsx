import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ElevationProfile } from '../../src/components/stage/ElevationProfile';
import { renderMeasured } from './renderMeasured';

async function renderProfile(props, settings) {
  const onSelectKm = jest.fn();
  const profile = (
    <ElevationProfile
      showAxis
      elevationsM={[400, 600, 300]}
      lengthKm={20}
      color="#C8452D"
      accessibilityLabel="Profile"
      onSelectKm={onSelectKm}
      {...props}
    />
  );
  await renderMeasured(profile, 'elevation-profile', settings);
  return onSelectKm;
}

function adjustSelection(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

it('selects the km mark under a dragging finger', async () => {
  const onSelectKm = await renderProfile();
  fireGestureHandler(getByGestureTestId('profile-pan'), [{ x: 20 }, { x: 60 }, { x: 100 }]);
  expect(onSelectKm).toHaveBeenLastCalledWith(5);
});

it('stops at the end when the finger leaves the chart', async () => {
  const onSelectKm = await renderProfile();
  fireGestureHandler(getByGestureTestId('profile-pan'), [{ x: 300 }, { x: 380 }, { x: 450 }]);
  expect(onSelectKm).toHaveBeenLastCalledWith(20);
});

it('clears the selection when it is tapped', async () => {
  const onSelectKm = await renderProfile({ selectedKm: 5 });
  fireGestureHandler(getByGestureTestId('profile-tap'), [{ x: 105 }, { x: 105 }]);
  expect(onSelectKm).toHaveBeenLastCalledWith(null);
});

it('steps a kilometre from the position for a screen reader', async () => {
  const onSelectKm = await renderProfile({ positionKm: 7 });
  adjustSelection('increment');
  expect(onSelectKm).toHaveBeenCalledWith(8);
});

it('announces the distance and elevation of the selection', async () => {
  await renderProfile({ selectedKm: 5 });
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '5.0\u00a0km, 500\u00a0m',
  });
});

// React Native's Jest preset has a font scale of 2, which leaves room for few labels.
it('labels the axis in miles', async () => {
  await renderProfile({}, { distanceUnit: 'mi' });
  const labels = screen.getAllByText(/^\d/, { includeHiddenElements: true });
  expect(labels.map(({ props }) => props.children)).toEqual(['0', '5', '12\u00a0mi']);
});

it('is a labelled image without a selection handler', async () => {
  await renderProfile({ onSelectKm: undefined });
  expect(screen.getByRole('img', { name: 'Profile' })).toBeOnTheScreen();
});

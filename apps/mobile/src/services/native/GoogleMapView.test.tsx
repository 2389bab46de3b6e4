/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use import */
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import { GoogleMapView } from './GoogleMapView';
import { selectMapView } from './mapView';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasMapKey: { ios: true, android: false } } },
}));
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: View, Marker: View, PROVIDER_GOOGLE: 'google' };
});
jest.mock('react-native-view-shot', () => {
  const { useEffect } = require('react');
  return function ViewShot({ onCapture, children }) {
    useEffect(() => onCapture('file:///marker.png'), [onCapture]);
    return children;
  };
});

const bounds = { south: -35, west: -57, north: -34, east: -55 };
const marker = {
  id: '1',
  lat: -34.5,
  lng: -56,
  label: 'Pin',
  view: <View testID="view" />,
  viewKey: 'pin',
  anchor: 'bottom',
};

function renderMap(props = {}) {
  render(
    <GoogleMapView
      label="Map"
      initialBounds={bounds}
      markers={[marker]}
      isDark={false}
      {...props}
    />,
  );
  return screen.getByLabelText('Map');
}

test('opens a Google map on the given bounds', () => {
  expect(renderMap().props).toMatchObject({
    provider: 'google',
    initialRegion: { latitude: -34.5, longitude: -56, latitudeDelta: 1, longitudeDelta: 2 },
  });
});

test('reports the visible region as bounds', () => {
  const onBoundsChange = jest.fn();
  const map = renderMap({ onBoundsChange });

  fireEvent(map, 'regionChangeComplete', map.props.initialRegion);

  expect(onBoundsChange).toHaveBeenCalledWith(bounds);
});

test('draws a marker as a bitmap on Android and as a view on iOS', () => {
  renderMap();

  const drawing = {
    image: screen.getByLabelText('Pin').props.image,
    hasView: screen.queryByTestId('view') !== null,
  };
  expect(drawing).toEqual(
    Platform.select({
      android: { image: { uri: 'file:///marker.png' }, hasView: false },
      ios: { hasView: true },
    }),
  );
});

test('reports where a marker was dragged to', () => {
  const onDragEnd = jest.fn();
  renderMap({ markers: [{ ...marker, onDragEnd }] });

  fireEvent(screen.getByLabelText('Pin'), 'dragEnd', {
    nativeEvent: { coordinate: { latitude: -34.6, longitude: -56.1 } },
  });

  expect(onDragEnd).toHaveBeenCalledWith({ lat: -34.6, lng: -56.1 });
});

test('a press on a marker is not a press on the map', () => {
  const onPress = jest.fn();

  fireEvent.press(renderMap({ onPress }), {
    nativeEvent: { action: 'marker-press', coordinate: {} },
  });

  expect(onPress).not.toHaveBeenCalled();
});

test('the map is off on a platform that has no key', () => {
  expect(selectMapView()).toBe(Platform.OS === 'ios' ? GoogleMapView : null);
});

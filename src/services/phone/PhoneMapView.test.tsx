import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { MapMarker, MapRendererProps } from '../map';
import { PhoneMapView } from './PhoneMapView';

const mockMap = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  getCamera: async () => ({ center: { latitude: 41.9, longitude: 12.5 }, zoom: 9 }),
};
const mockMarker = { redraw: jest.fn() };
const mockOnMarkerRender = jest.fn();

jest.mock('react-native-maps', () => {
  const React = jest.requireActual<typeof import('react')>('react');
  const { View: MockView } = jest.requireActual<typeof import('react-native')>('react-native');
  type MockProps = { ref: import('react').Ref<object>; identifier?: string };

  function MockMapView({ ref, ...props }: MockProps) {
    React.useImperativeHandle(ref, () => mockMap);
    return <MockView testID="map" {...props} />;
  }
  function MockMarker({ ref, ...props }: MockProps) {
    React.useImperativeHandle(ref, () => mockMarker);
    mockOnMarkerRender(props.identifier);
    return <MockView testID={props.identifier} {...props} />;
  }
  return { __esModule: true, default: MockMapView, Marker: MockMarker, PROVIDER_GOOGLE: 'google' };
});

const pose = { centre: { lat: 37.77, lng: -122.43 }, zoom: 16 };

function createMarker(id: string, overrides: Partial<MapMarker> = {}): MapMarker {
  return {
    id,
    position: { ...pose.centre },
    content: <View />,
    contentKey: 'later',
    width: 44,
    height: 44,
    anchor: 'centre',
    zIndex: 1,
    accessibilityLabel: id,
    onPress: jest.fn(),
    ...overrides,
  };
}

function createMap(overrides: Partial<MapRendererProps>) {
  return (
    <PhoneMapView
      frame={{ width: 390, height: 844, padding: { top: 0, right: 0, bottom: 0, left: 0 } }}
      initialPose={pose}
      targetPose={pose}
      isMotionReduced={false}
      isScreenReaderEnabled={false}
      isInteractive
      markers={[]}
      lines={[]}
      circles={[]}
      onGestureStart={jest.fn()}
      onMoveEnd={jest.fn()}
      {...overrides}
    />
  );
}

function fireMapEvent(name: string, ...args: unknown[]) {
  fireEvent(screen.getByTestId('map'), name, ...args);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('PhoneMapView', () => {
  it('moves the camera only once the map is ready', () => {
    render(createMap({ targetPose: { ...pose, zoom: 12 } }));
    expect(mockMap.animateCamera).not.toHaveBeenCalled();
    fireMapEvent('mapReady');
    expect(mockMap.animateCamera).toHaveBeenCalledWith(
      expect.objectContaining({ zoom: 12 }),
      expect.anything(),
    );
  });

  it('reports the camera after a movement', async () => {
    const onMoveEnd = jest.fn();
    render(createMap({ onMoveEnd }));
    await act(async () => fireMapEvent('regionChangeComplete'));
    expect(onMoveEnd).toHaveBeenCalledWith({ centre: { lat: 41.9, lng: 12.5 }, zoom: 9 });
  });

  it('does not report its own movement as a gesture', () => {
    const onGestureStart = jest.fn();
    render(createMap({ onGestureStart }));
    fireMapEvent('regionChangeStart', {}, { isGesture: false });
    fireMapEvent('regionChangeStart', {}, { isGesture: true });
    expect(onGestureStart).toHaveBeenCalledTimes(1);
  });

  it('gives a press on a marker to that marker and not to the map', () => {
    const marker = createMarker('stop');
    const onPress = jest.fn();
    render(createMap({ markers: [marker], onPress }));
    const nativeEvent = {
      id: 'stop',
      action: 'marker-press',
      coordinate: { latitude: 0, longitude: 0 },
    };
    fireMapEvent('markerPress', { nativeEvent });
    fireMapEvent('press', { nativeEvent });
    expect(marker.onPress).toHaveBeenCalledTimes(1);
    expect(onPress).not.toHaveBeenCalled();
  });

  it.each([
    [true, 'stop'],
    [false, undefined],
  ])(
    'with isScreenReaderEnabled %s, gives a marker the title %s',
    (isScreenReaderEnabled, title) => {
      render(createMap({ markers: [createMarker('stop')], isScreenReaderEnabled }));
      expect(screen.getByTestId('stop').props.title).toBe(title);
    },
  );

  it('renders only the marker that moved among 200 stops', () => {
    const createMarkers = (lat: number) => [
      ...Array.from({ length: 200 }, (_, index) => createMarker(`stop ${index}`)),
      createMarker('user', { position: { lat, lng: 0 } }),
    ];
    render(createMap({ markers: createMarkers(1) }));
    mockOnMarkerRender.mockClear();
    screen.rerender(createMap({ markers: createMarkers(2) }));
    expect(mockOnMarkerRender.mock.calls).toEqual([['user']]);
  });

  it('redraws a marker whose content changed, then stops tracking it', () => {
    render(createMap({ markers: [createMarker('stop')] }));
    act(() => jest.runAllTimers());
    mockMarker.redraw.mockClear();
    screen.rerender(createMap({ markers: [createMarker('stop', { contentKey: 'heard' })] }));
    act(() => jest.runAllTimers());
    expect(mockMarker.redraw).toHaveBeenCalled();
    expect(screen.getByTestId('stop').props.tracksViewChanges).toBe(false);
  });
});

import { jest } from '@jest/globals';
import { useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

function createMapComponent(testID: string, methods: object = {}) {
  return function MapComponent({ ref, ...props }: ViewProps & { ref?: Ref<object> }) {
    useImperativeHandle(ref, () => methods);
    return <View testID={testID} {...props} />;
  };
}

export const PROVIDER_GOOGLE = 'google';
export const Circle = createMapComponent('native-circle');
export const Polyline = createMapComponent('native-polyline');
export const Marker = createMapComponent('native-marker', { redraw: jest.fn() });

export default createMapComponent('native-map');

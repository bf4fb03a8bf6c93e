import { render, screen } from '@testing-library/react-native';
import type * as React from 'react';
import { Platform } from 'react-native';
import { ThemeProvider } from '../../providers/ThemeProvider';
import { createExpoMap } from './map';

// Importing the library requires its native module.
jest.mock('react-native-maps', () => {
  const react = jest.requireActual<typeof React>('react');
  const createHostComponent = (testID: string) => (props: object) =>
    react.createElement('View', { ...props, testID });
  return { __esModule: true, default: createHostComponent('map'), Marker: createHostComponent('marker') };
});

function renderMap(): void {
  const { MarkerMap } = createExpoMap({ hasMapsKey: true });
  render(<ThemeProvider>{MarkerMap && <MarkerMap lat={-3.1} lng={-60.02} />}</ThemeProvider>);
}

describe('createExpoMap', () => {
  it('provides a map without a Maps key on iOS only', () => {
    const { MarkerMap } = createExpoMap({ hasMapsKey: false });
    expect(MarkerMap !== null).toBe(Platform.OS === 'ios');
  });

  it('centres the map on its marker', () => {
    renderMap();
    const coordinate = { latitude: -3.1, longitude: -60.02 };
    expect(screen.getByTestId('marker')).toHaveProp('coordinate', coordinate);
    expect(screen.getByTestId('map')).toHaveProp('region', expect.objectContaining(coordinate));
  });

  it('uses lite mode on Android only', () => {
    renderMap();
    expect(screen.getByTestId('map')).toHaveProp('liteMode', Platform.OS === 'android');
  });
});

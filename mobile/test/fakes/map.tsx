import type { Coordinates } from '@buriti/contracts/rules/distance';
import { View } from 'react-native';
import type { MapDevice } from '../../src/device/map';

function MarkerMap({ lat, lng }: Coordinates) {
  return <View testID={`map:${lat},${lng}`} />;
}

export function createFakeMap(): MapDevice {
  return { MarkerMap };
}

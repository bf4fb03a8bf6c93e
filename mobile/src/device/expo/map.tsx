import type { Coordinates } from '@buriti/contracts/rules/distance';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { Settings } from '../../config/settings';
import { useColors } from '../../theme/useColors';
import type { MapDevice } from '../map';

/** About 900 m. */
const REGION_SPAN_DEGREES = 0.008;

function MarkerMap({ lat, lng }: Coordinates) {
  const colors = useColors();
  const coordinate = { latitude: lat, longitude: lng };
  return (
    <MapView
      // Android's lite mode draws one bitmap, which saves memory and mobile data.
      liteMode={Platform.OS === 'android'}
      region={{ ...coordinate, latitudeDelta: REGION_SPAN_DEGREES, longitudeDelta: REGION_SPAN_DEGREES }}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      <Marker coordinate={coordinate} pinColor={colors.primary} />
    </MapView>
  );
}

export function createExpoMap({ hasMapsKey }: Pick<Settings, 'hasMapsKey'>): MapDevice {
  // Google Maps crashes the Android app when it has no API key. Apple Maps needs none.
  return { MarkerMap: Platform.OS === 'android' && !hasMapsKey ? null : MarkerMap };
}

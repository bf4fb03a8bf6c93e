import type { Coordinates } from '@buriti/contracts/rules/distance';
import { Icon } from '@buriti/mobile/src/components/ui/Icon';
import type { MapDevice } from '@buriti/mobile/src/device/map';
import { useColors } from '@buriti/mobile/src/theme/useColors';
import { StyleSheet, View } from 'react-native';

const GRID_SIZE = 720;
const BLOCK_COUNT = 150;
const PARK_INTERVAL = 13;

/** Draws a schematic street grid, because react-native-maps has no browser build. It loads no map tiles. */
function MarkerMap({ lat, lng }: Coordinates) {
  const colors = useColors();
  const rotate = `${Math.round((lat + lng) * 1000) % 90}deg`;
  return (
    <View style={[StyleSheet.absoluteFill, styles.map, { backgroundColor: colors.page }]}>
      <View style={[styles.grid, { transform: [{ rotate }] }]}>
        {Array.from({ length: BLOCK_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.block,
              { backgroundColor: index % PARK_INTERVAL ? colors.line : colors.successTint },
            ]}
          />
        ))}
      </View>
      <Icon name="location" size={40} />
    </View>
  );
}

export function createBrowserMap(): MapDevice {
  return { MarkerMap };
}

const styles = StyleSheet.create({
  map: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  grid: { position: 'absolute', width: GRID_SIZE, height: GRID_SIZE, flexDirection: 'row', flexWrap: 'wrap' },
  block: { width: 64, height: 40, margin: 4, borderRadius: 5 },
});

import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { brand } from '../../theme/brand';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A diagonal gradient behind its siblings. The parent clips it with `overflow: 'hidden'`. */
export function GradientFill({ colors = brand.actionGradient }: { colors?: LinearGradientProps['colors'] }) {
  return (
    <LinearGradient colors={colors} start={TOP_LEFT} end={BOTTOM_RIGHT} style={StyleSheet.absoluteFill} />
  );
}

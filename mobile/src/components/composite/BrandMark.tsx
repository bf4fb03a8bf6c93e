import Svg, { Path } from 'react-native-svg';
import { brand } from '../../theme/brand';
import { MARK_PATH, MARK_SIZE } from '@buriti/contracts/markPath';

export function BrandMark({ size, color = brand.onGradient }: { size: number; color?: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
      <Path d={MARK_PATH} fill={color} />
    </Svg>
  );
}

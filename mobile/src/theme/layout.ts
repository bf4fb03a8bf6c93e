import type { ViewStyle } from 'react-native';

export const MIN_TOUCH_SIZE = 44;

/** Limits the line length on tablets. */
export const contentColumn: ViewStyle = { width: '100%', maxWidth: 640, alignSelf: 'center' };

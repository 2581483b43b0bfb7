import type { ViewStyle } from 'react-native';

/** A phone neither paints nor focuses what is covered or folded away. */
export const coveredStyle: ViewStyle = {};

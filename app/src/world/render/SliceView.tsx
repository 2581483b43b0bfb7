import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { placed } from './scale';
import type { Slice } from './slices';

export interface SliceProps {
  slice: Slice;
  /** Where its top left corner goes, in art pixels. */
  x: number;
  y: number;
  scale: number;
}

export const SliceView = memo(function SliceView({ slice, x, y, scale }: SliceProps): ReactElement {
  const { width, height, paths } = slice;
  return (
    // A phone's Svg cuts its own size down to whole points, so a View gives it the size.
    <View style={placed({ x, y, width, height }, scale)}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${slice.x} ${slice.y} ${width} ${height}`}
        preserveAspectRatio="none">
        {paths.map(({ fill, outline }, index) => (
          <Path key={index} fill={fill} d={outline} />
        ))}
      </Svg>
    </View>
  );
});

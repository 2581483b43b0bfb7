import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Slice } from './slices';

export function SliceView({
  slice: { x, y, width, height, paths },
  box,
}: {
  slice: Slice;
  box: ViewStyle;
}): ReactElement {
  return (
    // A phone's Svg cuts its own size down to whole points, so a View gives it the size.
    <View style={box}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${x} ${y} ${width} ${height}`}
        preserveAspectRatio="none">
        {paths.map(({ fill, outline }, index) => (
          <Path key={index} fill={fill} d={outline} />
        ))}
      </Svg>
    </View>
  );
}

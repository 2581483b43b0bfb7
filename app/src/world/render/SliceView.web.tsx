// The same paths as markup, which a browser takes several times faster than a component for each.
// The markup holds only the tracer's numbers and colours.
import type { CSSProperties, ReactElement } from 'react';
import type { Slice } from './slices';

export function SliceView({
  slice: { x, y, width, height, paths },
  box,
}: {
  slice: Slice;
  box: CSSProperties;
}): ReactElement {
  const markup = paths.map(({ fill, outline }) => `<path fill="${fill}" d="${outline}"/>`).join('');
  return (
    <svg
      style={box}
      viewBox={`${x} ${y} ${width} ${height}`}
      preserveAspectRatio="none"
      shapeRendering="crispEdges"
      dangerouslySetInnerHTML={{ __html: markup }}
    />
  );
}

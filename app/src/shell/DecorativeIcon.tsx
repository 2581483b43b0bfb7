import type { ComponentProps, ReactElement } from 'react';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

/** Draws every Paper icon. The control around it has the name, so screen readers skip the glyph. */
export function DecorativeIcon({
  name,
  color,
  size,
}: {
  name: string;
  color?: string;
  size: number;
}): ReactElement {
  return (
    <MaterialDesignIcons
      aria-hidden
      selectable={false}
      name={name as IconName}
      color={color}
      size={size}
      style={{ lineHeight: size }}
    />
  );
}

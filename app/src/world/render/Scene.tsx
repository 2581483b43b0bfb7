import { createContext, useContext, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { STILL, type Clock } from './clock';

interface Setting {
  /** In art pixels, like every measure inside a scene. */
  width: number;
  height: number;
  scale: number;
  clock: Clock;
}

const SettingContext = createContext<Setting>({
  width: 0,
  height: 0,
  scale: 1,
  clock: STILL,
});

export const useScene = (): Setting => useContext(SettingContext);

type SceneProps = Omit<Setting, 'clock'> & Partial<Setting> & ViewProps;

/** A clipped box whose contents share one pixel size and one clock. */
export function Scene({
  width,
  height,
  scale,
  clock = STILL,
  style,
  ...view
}: SceneProps): ReactElement {
  const setting = useMemo(() => ({ width, height, scale, clock }), [width, height, scale, clock]);
  return (
    <SettingContext value={setting}>
      <View
        {...view}
        style={[styles.scene, { width: width * scale, height: height * scale }, style]}
      />
    </SettingContext>
  );
}

const styles = StyleSheet.create({ scene: { overflow: 'hidden', direction: 'ltr' } });

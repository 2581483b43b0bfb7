import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { STILL, type Clock } from './clock';

interface Setting {
  /** In art pixels, like every measure inside a scene. */
  width: number;
  height: number;
  scale: number;
  night: boolean;
  clock: Clock;
}

const SettingContext = createContext<Setting>({
  width: 0,
  height: 0,
  scale: 1,
  night: false,
  clock: STILL,
});

export const useScene = (): Setting => useContext(SettingContext);

type SceneProps = Omit<Setting, 'night' | 'clock'> & Partial<Setting> & ViewProps;

/** A clipped box whose contents share one pixel size, one light and one clock. */
export function Scene({
  width,
  height,
  scale,
  night = false,
  clock = STILL,
  style,
  ...view
}: SceneProps): ReactElement {
  const setting = useMemo(
    () => ({ width, height, scale, night, clock }),
    [width, height, scale, night, clock],
  );
  return (
    <SettingContext value={setting}>
      <View
        {...view}
        style={[styles.scene, { width: width * scale, height: height * scale }, style]}
      />
    </SettingContext>
  );
}

/** Puts part of a scene on another clock. */
export function OnClock({ clock, children }: { clock: Clock; children: ReactNode }): ReactElement {
  const scene = useScene();
  const setting = useMemo(() => ({ ...scene, clock }), [scene, clock]);
  return <SettingContext value={setting}>{children}</SettingContext>;
}

const styles = StyleSheet.create({ scene: { overflow: 'hidden', direction: 'ltr' } });

import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { yearOf } from '@core/days';
import { presentAbode } from '@core/homes';
import { STARTING_LOOK, STARTING_PLACE } from '@core/looks';
import type { Avatar } from '@core/records';
import { useJournal } from '@/journal/store';
import { useClock } from '@/platform/clock';
import { haptics } from '@/platform/display/haptics';
import { t } from '@/strings';
import { COLUMN_WIDTH } from '@/ui/theme';
import { avatarRole } from '../chapter/company';
import { toHex } from '../pixels/colour';
import { STRIP } from '../places/place';
import { nearestScale } from '../render/scale';
import { SKY_PALETTES } from '../sky/palettes';
import { useSky } from '../sky/useSky';
import { Stroll } from './Stroll';
import { usePauses } from './usePauses';

const POINTS_PER_PIXEL = 2;
const NEWCOMER: Avatar = { id: 'avatar', look: STARTING_LOOK, hatsByYear: {} };

/** The avatar's walk along the bottom of every screen. Hidden, it waits where it was. */
export function WalkStrip({ hidden = false }: { hidden?: boolean }): ReactElement | null {
  const avatar = useJournal((state) => state.avatar ?? NEWCOMER);
  const place = useJournal(({ homes }) => (homes ? presentAbode(homes).place : STARTING_PLACE));
  const year = useClock(({ today }) => yearOf(today));
  const role = useMemo(() => avatarRole(avatar, year), [avatar, year]);
  const { light } = useSky();
  const scale = nearestScale(POINTS_PER_PIXEL);
  const width = Math.ceil(Math.min(useWindowDimensions().width, COLUMN_WIDTH) / scale);
  const x = Math.round(width * 0.36);
  const { clock, pauses, wave } = usePauses(!hidden, { x, width });
  // The first screen shows, and takes touches, before the scene is painted.
  const painted = useDeferredValue(true, false);
  if (hidden) return null;

  const backgroundColor = toHex(SKY_PALETTES[light].bands[3]!);
  const face = pauses.findLast(({ post }) => post)?.post?.face;
  return (
    <Pressable
      testID="walk-strip"
      role="button"
      aria-label={t('places.wave')}
      style={[styles.strip, { height: STRIP.height * scale, backgroundColor }]}
      onPress={() => {
        haptics.tap();
        wave();
      }}>
      {painted && (
        <Stroll isScreenWalk avatar={role} {...{ place, x, width, scale, clock, pauses }}>
          {face && (
            <View testID={`planted-${face.kind}`} style={StyleSheet.absoluteFill}>
              <View testID={`emblem-${face.motif ?? 'none'}`} style={StyleSheet.absoluteFill} />
            </View>
          )}
        </Stroll>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({ strip: { overflow: 'hidden' } });

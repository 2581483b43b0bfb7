import { useDeferredValue, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { yearOf } from '@core/days';
import { hatIn } from '@core/hats';
import { STARTING_LOOK, STARTING_PLACE } from '@core/looks';
import { useJournal } from '@/journal/store';
import { useClock } from '@/platform/clock';
import { haptics } from '@/platform/display/haptics';
import { t } from '@/strings';
import { COLUMN_WIDTH } from '@/ui/theme';
import { toHex } from '../pixels/colour';
import { STRIP } from '../places/place';
import { endlessWalk } from '../render/camera';
import { STILL } from '../render/clock';
import { PersonFigure } from '../render/Figure';
import { nearestScale } from '../render/scale';
import { OnClock, Scene } from '../render/Scene';
import { Scenery } from '../render/Scenery';
import { useSceneClock } from '../render/useSceneClock';
import { SKY_PALETTES } from '../sky/palettes';
import { Sky } from '../sky/Sky';
import { useSky } from '../sky/useSky';
import { PlantedSignpost } from './PlantedSignpost';
import { useWalk, WALK_SPEED } from './useWalk';

const POINTS_PER_PIXEL = 2;
const CAMERA = endlessWalk(WALK_SPEED);
/** From the avatar's middle to where its mallet lands. */
const SIGNPOST_REACH = 12;

/** The avatar's walk along the bottom of every screen. */
export function WalkStrip(): ReactElement {
  const look = useJournal(({ avatar }) => avatar?.look ?? STARTING_LOOK);
  const place = useJournal(({ homes }) => homes?.currentPlace ?? STARTING_PLACE);
  const year = useClock(({ today }) => yearOf(today));
  const hat = useJournal(({ avatar }) => (avatar ? hatIn(avatar, year) : 'none'));
  const sky = useSky();
  const { clock } = useSceneClock(true);
  const { walkClock, gesture, planted, wave } = useWalk(clock);
  // The first screen shows, and takes touches, before the scene is painted.
  const painted = useDeferredValue(true, false);

  const night = sky.light === 'night';
  const scale = nearestScale(POINTS_PER_PIXEL);
  const width = Math.ceil(Math.min(useWindowDimensions().width, COLUMN_WIDTH) / scale);
  const backgroundColor = toHex(SKY_PALETTES[sky.light].bands[3]!);
  const standing = { look, hat, x: Math.round(width * 0.36), y: STRIP.feet };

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
        <Scene width={width} height={STRIP.height} scale={scale} night={night} clock={clock}>
          <Sky state={sky} testID={night ? 'sky-night' : 'sky-day'} />
          <Scenery place={place} size="strip" camera={CAMERA} cameraClock={walkClock} />
          {planted.map((signpost) => (
            <PlantedSignpost
              key={signpost.id}
              {...signpost}
              x={standing.x + SIGNPOST_REACH}
              walkClock={walkClock}
            />
          ))}
          {gesture ? (
            <PersonFigure {...standing} {...gesture} />
          ) : (
            <OnClock clock={walkClock.running ? walkClock : STILL}>
              <PersonFigure {...standing} pose={walkClock.running ? 'walk' : 'idle'} />
            </OnClock>
          )}
        </Scene>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({ strip: { overflow: 'hidden' } });

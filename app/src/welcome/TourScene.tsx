import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { SkyState } from '@core/sky';
import { Curtain } from '@/life/stage/Curtain';
import { stageFilling, type StageSize } from '@/life/stage/stageSize';
import { useAlarm } from '@/life/stage/useMoment';
import { toHex } from '@/world/pixels/colour';
import { Projector } from '@/world/render/Projector';
import { Scene } from '@/world/render/Scene';
import { useSceneClock } from '@/world/render/useSceneClock';
import { SKY_PALETTES } from '@/world/sky/palettes';
import { stageFilm } from '@/world/stage/stageFilm';
import { TOUR_SCRIPTS, TOUR_YEAR, type TourCard } from './tourScripts';

/** In art pixels. A short window, or a card with much to read, gets the least. */
const HEIGHT = { least: 92, most: 128 };
const WINDOW = { short: 640, tall: 780 };
/** In a short window the pixels are smaller too, so that the words show under the scene. */
const SHORT_SHARE = 0.8;
/** A first look at the world is by daylight, whatever the hour. */
const SKY: SkyState = { light: 'day', progress: 0.7, moonPhase: 0 };

function Loop({ card, size }: { card: TourCard; size: StageSize }): ReactElement {
  const { film, endAt, stillAt } = useMemo(() => {
    const { walk, place, stillAt } = TOUR_SCRIPTS[card](size.width);
    const film = stageFilm({
      ...size,
      walk,
      place,
      hemisphere: 'north',
      year: TOUR_YEAR,
      sky: SKY,
    });
    return { film, endAt: walk.endAt, stillAt };
  }, [card, size]);
  const { clock, seek } = useSceneClock(true, useReducedMotion() ? stillAt : 0);
  useAlarm(clock, endAt, () => seek(0));
  return (
    <Scene {...size} clock={clock} testID={`tour-${card}`}>
      <Projector film={film} />
      <Curtain opens={false} closedAt={endAt} />
    </Scene>
  );
}

interface Props {
  card: TourCard;
  /** In points. */
  width: number;
  isShown: boolean;
}

/** Only the card in view is painted, and only once its words are up. */
export function TourScene({ card, width, isShown }: Props): ReactElement {
  const windowHeight = useWindowDimensions().height;
  const height = HEIGHT[windowHeight >= WINDOW.tall && card !== 'research' ? 'most' : 'least'];
  const { scale } = stageFilling(windowHeight < WINDOW.short ? width * SHORT_SHARE : width, 0);
  const size = useMemo(
    () => ({ width: Math.ceil(width / scale), height, scale }),
    [width, height, scale],
  );
  const isPainted = useDeferredValue(isShown, false);
  const backgroundColor = toHex(SKY_PALETTES[SKY.light].bands[3]!);
  return (
    <View style={{ height: height * size.scale, overflow: 'hidden', backgroundColor }}>
      {isPainted && <Loop card={card} size={size} />}
    </View>
  );
}

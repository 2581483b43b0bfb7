// One thing of a take, as a phone's views.
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { toHex } from '../pixels/colour';
import { copiesOf, tickAt, TICK_MS } from './film';
import { reelOf } from './reel';
import { placed } from './scale';
import { useScene } from './Scene';
import { boxAround, slicesOf } from './slices';
import { SliceImage } from './SliceImage';
import { SliceView } from './SliceView';
import { Stepped } from './Stepped';
import type { Part } from './take';
import { useTime } from './useTime';

interface Props {
  part: Part;
  /** When the take begins. */
  from: number;
}

type AtLeastTwo<T> = [T, T, ...T[]];

/** A colour for each row, with an edge where it changes. */
function Wash({ part }: Props): ReactElement {
  const { scale, ...scene } = useScene();
  const { cells, height } = part.pictures[0]!;
  const stops = [...cells].flatMap((colour, row) => [
    ...(colour === cells[row - 1] ? [] : [{ colour, row }]),
    ...(colour === cells[row + 1] ? [] : [{ colour, row: row + 1 }]),
  ]);
  const box = {
    x: 0,
    y: 0,
    width: scene.width,
    height: part.repeat === 'both' ? scene.height : height,
  };
  return (
    <LinearGradient
      colors={stops.map(({ colour }) => toHex(colour)) as AtLeastTwo<string>}
      locations={stops.map(({ row }) => row / height) as AtLeastTwo<number>}
      style={placed(box, scale)}
    />
  );
}

/** A single picture: only those slices and copies of it that come into view during the take. */
function Slices({ part: { pictures, cutouts, repeat } }: Props): ReactNode {
  const { width, height, scale } = useScene();
  const picture = pictures[0]!;
  const seen = boxAround(cutouts.map(({ x, y }) => ({ x: -x, y: -y, width, height })));
  const copies = (from: number, length: number, room: number): number[] =>
    copiesOf(-from, length, room).map((at) => at + from);
  const lefts = repeat ? copies(seen.x, picture.width, seen.width) : [0];
  const tops = repeat === 'both' ? copies(seen.y, picture.height, seen.height) : [0];
  const glanced = cutouts.some((cutout) => cutout.glanced);
  return slicesOf(picture).flatMap((slice) =>
    lefts.flatMap((left) =>
      tops.flatMap((top) => {
        const [x, y] = [left + slice.x, top + slice.y];
        const isAcross = x < seen.x + seen.width && x + slice.width > seen.x;
        if (!isAcross || y >= seen.y + seen.height || y + slice.height <= seen.y) return [];
        const [key, placing] = [`${x} ${y}`, { slice, x, y, scale }];
        return repeat ? (
          <SliceImage key={key} {...placing} glanced={glanced} />
        ) : (
          <SliceView key={key} {...placing} />
        );
      }),
    ),
  );
}

function Frames({ part, from }: Props): ReactElement {
  const { scale } = useScene();
  const { window, sheet, placings } = useMemo(() => {
    const reel = reelOf(part.pictures);
    const cells = part.cutouts.map(({ pixels }) => reel.cells[part.pictures.indexOf(pixels)]!);
    return { ...reel, placings: cells.map(({ x, y }) => ({ x: -x, y: -y, opacity: 1 })) };
  }, [part]);
  return (
    <View style={[placed(window, scale), { overflow: 'hidden' }]}>
      <Stepped placings={placings} from={from}>
        <SliceView slice={sheet} x={0} y={0} scale={scale} />
      </Stepped>
    </View>
  );
}

const Drawing = memo(function Drawing({ part, from }: Props): ReactElement {
  const { scale } = useScene();
  const { pictures, repeat, photo } = part;
  const { width, height } = pictures[0]!;
  if (repeat && width === 1) return <Wash part={part} from={from} />;
  if (pictures.length > 1 && pictures.some((picture) => slicesOf(picture).length > 0)) {
    return <Frames part={part} from={from} />;
  }
  return (
    <>
      <Slices part={part} from={from} />
      {photo && <Image source={photo} style={placed({ x: 0, y: 0, width, height }, scale)} />}
    </>
  );
});

export const PartView = memo(function PartView({ part, from }: Props): ReactElement {
  const { cutouts } = part;
  const tickOf = (time: number): number =>
    Math.max(0, Math.min(cutouts.length - 1, tickAt(time - from)));
  // Keyframes cannot reorder views without a layout, so React does that when one changes lanes.
  const time = useTime(useScene().clock, (now) => {
    const tick = tickOf(now);
    const change = cutouts.findIndex(
      ({ depth }, at) => at > tick && depth !== cutouts[tick]!.depth,
    );
    return change < 0 ? Infinity : from + change * TICK_MS;
  });
  const placings = useMemo(
    () => cutouts.map(({ x, y, opacity = 1 }) => ({ x, y, opacity })),
    [cutouts],
  );
  return (
    <Stepped placings={placings} from={from} zIndex={cutouts[tickOf(time)]!.depth}>
      <Drawing part={part} from={from} />
    </Stepped>
  );
});

import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaceId } from '@core/looks';
import { toHex } from '../pixels/colour';
import { moonlit } from '../pixels/light';
import type { Pixels } from '../pixels/Pixels';
import { PLACE_ART } from '../places/catalogue';
import { paintLayer, paintMover } from '../places/paintLayer';
import { STAGE, STRIP, TILE_WIDTH, type Mover } from '../places/place';
import { boundedCache } from './boundedCache';
import { FIXED_CAMERA, groundShift, layerShift, type Camera } from './camera';
import type { Clock } from './clock';
import { Motion } from './Motion';
import { Prop } from './Picture';
import { OnClock, useScene } from './Scene';
import { Sprite } from './Sprite';
import { Track } from './Track';

type Size = 'stage' | 'strip';

interface PaintedLayer {
  speed: number;
  /** One tile and one scene wide, so that it fills the scene however far it has slid. */
  band: Pixels;
  movers: { mover: Mover; frames: Pixels[] }[];
}

const HEIGHTS = { stage: STAGE.height, strip: STRIP.height };
const paintedPlaces = boundedCache<PaintedLayer[]>(6);

function paintPlace(place: PlaceId, size: Size, night: boolean, width: number): PaintedLayer[] {
  const height = HEIGHTS[size];
  return paintedPlaces([place, size, night, width].join(), () =>
    PLACE_ART[place][size].map((layer) => ({
      speed: layer.speed,
      band: paintLayer(layer, height, night).crop(0, 0, TILE_WIDTH + width, height),
      movers: (layer.movers ?? [])
        .map((mover) => ({ mover, frames: paintMover(mover, night) }))
        .filter(({ frames }) => frames.length > 0),
    })),
  );
}

/** A mover, repeated with the tile wherever it can come into view. */
function Movers({ mover, frames }: PaintedLayer['movers'][number]): ReactNode {
  const { width } = useScene();
  const travel = Math.sign(mover.drift ?? 0) * TILE_WIDTH;
  const leftmost = 1 - frames[0]!.width - Math.max(travel, 0);
  const firstX = mover.x - Math.floor((mover.x - leftmost) / TILE_WIDTH) * TILE_WIDTH;
  const copies: ReactElement[] = [];
  for (let x = firstX; x + Math.min(travel, 0) < TILE_WIDTH + width; x += TILE_WIDTH) {
    copies.push(<Sprite key={x} frames={frames} frameMs={mover.frameMs} x={x} y={mover.y} />);
  }
  if (!mover.drift) return copies;

  const loopMs = (travel / mover.drift) * 1000;
  const keys = [
    { at: 0, x: 0 },
    { at: loopMs, x: travel },
  ];
  return (
    <Track keys={keys} loopMs={loopMs}>
      {copies}
    </Track>
  );
}

interface SceneryProps {
  place: PlaceId;
  size: Size;
  camera?: Camera;
  /** Lets the camera stop while the place goes on living by the scene's clock. */
  cameraClock?: Clock;
}

/** A place's layers, standing on the bottom of the scene and sliding at their own speeds. */
export const Scenery = memo(function Scenery({
  place,
  size,
  camera = FIXED_CAMERA,
  cameraClock,
}: SceneryProps): ReactElement {
  const { width, height, scale, night, clock } = useScene();
  const headroom = (height - HEIGHTS[size]) * scale;
  const { ceiling } = PLACE_ART[place];
  return (
    <View testID={`${size}-${place}`} style={[styles.scenery, { top: headroom }]}>
      {ceiling !== undefined && headroom > 0 && (
        <View
          style={{
            top: -headroom,
            width: width * scale,
            height: headroom,
            backgroundColor: toHex(night ? moonlit(ceiling) : ceiling),
          }}
        />
      )}
      <OnClock clock={cameraClock ?? clock}>
        {paintPlace(place, size, night, width).map(({ speed, band, movers }, depth) => (
          <Motion
            key={depth}
            channel="x"
            points={layerShift(camera, speed)}
            step={1}
            loopMs={camera.loopMs}>
            <Prop pixels={band} />
            <OnClock clock={clock}>
              {movers.map((painted, index) => (
                <Movers key={index} {...painted} />
              ))}
            </OnClock>
          </Motion>
        ))}
      </OnClock>
    </View>
  );
});

/** Fixes its children to the ground: their `x` is a ground position, as the camera's is. */
export function Ground({
  camera,
  children,
}: {
  camera: Camera;
  children: ReactNode;
}): ReactElement {
  return (
    <Motion channel="x" points={groundShift(camera)} step={1} loopMs={camera.loopMs}>
      {children}
    </Motion>
  );
}

const styles = StyleSheet.create({
  scenery: { position: 'absolute', left: 0, pointerEvents: 'none' },
});

import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cue } from '@/world/chapter/plan';
import { lamplit } from '@/world/pixels/light';
import type { Pixels } from '@/world/pixels/Pixels';
import { boundedCache } from '@/world/render/boundedCache';
import { useScene } from '@/world/render/Scene';
import { Sprite } from '@/world/render/Sprite';
import { Track } from '@/world/render/Track';
import { useMoment } from './useMoment';

const painted = boundedCache<Pixels[]>(40);

const CueView = memo(function CueView({ cue }: { cue: Cue }): ReactElement {
  const { night } = useScene();
  const { art, keys, from, depth } = cue;
  const frames = painted(`${art.name} ${night}`, () =>
    art.paint().map((frame) => (night ? frame.recoloured(lamplit) : frame)),
  );
  const { width, height } = frames[0]!;
  return (
    <View style={[styles.cue, { zIndex: depth }]}>
      <Track keys={keys}>
        <Sprite
          frames={frames}
          frameMs={art.frameMs}
          startAt={from}
          x={-(width >> 1)}
          y={1 - height}
        />
      </Track>
    </View>
  );
});

/** Props that enter together are made ready one after another, before they are due. */
const readyAt = (cue: Cue, index: number): number => cue.from - 400 - (index % 8) * 150;

export const CueViews = memo(function CueViews({ cues }: { cues: Cue[] }): ReactNode {
  const moments = useMemo(() => cues.flatMap((cue, at) => [readyAt(cue, at), cue.to]), [cues]);
  const time = useMoment(useScene().clock, moments);
  return cues.map(
    (cue, index) =>
      readyAt(cue, index) <= time && time < cue.to && <CueView key={index} cue={cue} />,
  );
});

const styles = StyleSheet.create({ cue: { position: 'absolute', pointerEvents: 'none' } });

import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cue } from '@/world/chapter/plan';
import { lamplit } from '@/world/pixels/light';
import type { Pixels } from '@/world/pixels/Pixels';
import { boundedCache } from '@/world/render/boundedCache';
import { useScene } from '@/world/render/Scene';
import { Sprite } from '@/world/render/Sprite';
import { Track } from '@/world/render/Track';
import { useStretch } from './useMoment';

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

export const CueViews = memo(function CueViews({ cues }: { cues: Cue[] }): ReactNode {
  const [from, to] = useStretch(useScene().clock, 0);
  return cues.map(
    (cue, index) => cue.from <= to && from < cue.to && <CueView key={index} cue={cue} />,
  );
});

const styles = StyleSheet.create({ cue: { position: 'absolute', pointerEvents: 'none' } });

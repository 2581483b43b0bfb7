import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Slide } from '@/world/chapter/episodes';
import type { Pixels } from '@/world/pixels/Pixels';
import { drawBalloons, drawHotAirBalloon } from '@/world/props/balloons';
import { boundedCache } from '@/world/render/boundedCache';
import { Picture } from '@/world/render/Picture';

const drawn = boundedCache<Pixels>(6);

/** A year is flown in by a hot-air balloon, and a memory by two bunches of small ones. */
export function Balloons({ slide, scale }: { slide: Slide; scale: number }): ReactElement | null {
  if (slide.card === 'title' || slide.card === 'today') {
    return <Picture pixels={drawn('hot air', drawHotAirBalloon)} scale={scale} />;
  }
  if (slide.card !== 'memory') return null;
  return (
    <View style={styles.corners}>
      {[slide.company.length % 5, (slide.company.length + 2) % 5].map((colour) => (
        <Picture
          key={colour}
          pixels={drawn(`${colour}`, () => drawBalloons(colour))}
          scale={scale}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  corners: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between' },
});

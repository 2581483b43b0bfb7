import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Season } from '@core/seasons';
import type { SkyState } from '@core/sky';

interface Props {
  scenery: string;
  season: Season;
  sky?: SkyState;
}

/** Says what a scene shows, to tests and outside checks, which cannot look into its film. */
export function SceneTags({ scenery, season, sky }: Props): ReactElement[] {
  const light = sky ? [sky.light === 'night' ? 'sky-night' : 'sky-day'] : [];
  return [scenery, `season-${season}`, ...light].map((tag, index) => (
    <View key={index} testID={tag} style={[StyleSheet.absoluteFill, styles.tag]} />
  ));
}

const styles = StyleSheet.create({ tag: { pointerEvents: 'none' } });

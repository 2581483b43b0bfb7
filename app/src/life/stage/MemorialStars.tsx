import { memo, useMemo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { lastDayOf } from '@core/chapters';
import type { Person } from '@core/records';
import { useJournal } from '@/journal/store';
import { t } from '@/strings';
import { useJournalTheme } from '@/ui/theme';
import { UserText } from '@/ui/UserText';
import type { Walk } from '@/world/chapter/plan';
import { starRisesAt } from '@/world/chapter/readings';
import type { Clock } from '@/world/render/clock';
import { Projector } from '@/world/render/Projector';
import { nearestScale } from '@/world/render/scale';
import { Scene } from '@/world/render/Scene';
import { MEMORIAL_STAR, memorialStarFilm } from '@/world/sky/memorialStar';
import { useSky } from '@/world/sky/useSky';
import { useMoment } from './useMoment';

interface Props {
  walk: Walk;
  clock: Clock;
  onOpen?: (person: Person) => void;
}

interface StarProps extends Omit<Props, 'walk'> {
  person: Person;
  from: number;
}

const Star = memo(function Star({ person, from, clock, onOpen }: StarProps): ReactElement {
  const { colors } = useJournalTheme();
  const risesAt = clock.running ? from : -Infinity;
  const film = useMemo(() => memorialStarFilm(risesAt), [risesAt]);
  return (
    <Pressable
      role={onOpen ? 'button' : 'img'}
      aria-label={t('life.inMemory', { names: person.name })}
      testID="memorial-star"
      style={({ pressed }) => [styles.star, pressed && styles.pressed]}
      onPress={onOpen && (() => onOpen(person))}>
      <Scene {...MEMORIAL_STAR} scale={nearestScale(3)} clock={clock}>
        <Projector film={film} takeMs={10_000} />
      </Scene>
      <UserText
        variant="labelLarge"
        style={[styles.name, { color: colors.onScene, textShadowColor: colors.sceneInk }]}>
        {person.name}
      </UserText>
    </Pressable>
  );
});

/** By night, a named star for each who is in memory, from their farewell on. Lay it over the sky. */
export function MemorialStars({ walk, clock, onOpen }: Props): ReactElement | null {
  const people = useJournal((state) => state.people);
  const isNight = useSky().light === 'night';
  const stars = useMemo(
    () =>
      people.flatMap((person) => {
        const lastDay = person.inMemory && !person.leftOut && lastDayOf(person);
        return lastDay ? { person, from: starRisesAt(walk, person.id, lastDay) } : [];
      }),
    [people, walk],
  );
  const time = useMoment(
    clock,
    stars.map(({ from }) => from),
  );
  const risen = stars.filter(({ from }) => isNight && from <= time);
  if (risen.length === 0) return null;
  return (
    <View style={styles.stars}>
      {risen.map((star) => (
        <Star key={star.person.id} {...star} clock={clock} onOpen={onOpen} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
    paddingHorizontal: 16,
    pointerEvents: 'box-none',
  },
  star: { alignItems: 'center', minWidth: 44, maxWidth: '100%' },
  name: { textAlign: 'center', textShadowRadius: 4, textShadowOffset: { width: 0, height: 1 } },
  pressed: { opacity: 0.6 },
});

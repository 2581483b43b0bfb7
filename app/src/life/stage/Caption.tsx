import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useJournal } from '@/journal/store';
import { t } from '@/strings';
import { formatShortDay } from '@/ui/dates';
import { PixelText } from '@/ui/PixelText';
import { useJournalTheme } from '@/ui/theme';
import { UserText } from '@/ui/UserText';
import type { Signpost, Stop, Walk } from '@/world/chapter/plan';
import { readingsOf } from '@/world/chapter/readings';
import type { Clock } from '@/world/render/clock';
import { leadOf } from '@/world/stage/signposts';
import { signpostHeading, signpostWords } from '../signpostWords';
import type { StageSize } from './stageSize';
import type { Taps } from './Targets';
import { useMoment } from './useMoment';

const EDGE = 8;
/** Where the sky has room, a caption hangs this many points over its signpost, clear of landmarks. */
const LIFT = { least: 6, most: 84 };

interface BubbleProps {
  testID: string;
  heading: string;
  starred?: boolean;
  quiet: boolean;
  /** Where it points, in points from the stage's left edge. */
  tailX?: number;
  onPress: () => void;
  children: ReactNode;
}

function Bubble({
  testID,
  heading,
  starred,
  quiet,
  tailX,
  onPress,
  children,
}: BubbleProps): ReactElement {
  const { colors } = useJournalTheme();
  const paper = {
    backgroundColor: quiet ? colors.sceneQuiet : colors.onScene,
    borderColor: colors.sceneInk,
  };
  // The spacers keep a short caption over its signpost, and give way to a long one.
  return (
    <>
      <View style={styles.caption}>
        <View style={{ flexGrow: tailX === undefined ? 1 : 6 }} />
        <Pressable
          role="button"
          testID={testID}
          style={({ pressed }) => [styles.bubble, paper, pressed && styles.pressed]}
          onPress={onPress}>
          <View style={styles.heading}>
            <PixelText size={22} style={[styles.day, { color: colors.sceneInk }]}>
              {heading}
            </PixelText>
            {starred && <Icon source="star" size={18} color={colors.sceneInk} />}
          </View>
          {children}
        </Pressable>
        <View style={styles.spacer} />
      </View>
      <View style={styles.lift}>
        {tailX !== undefined && <View style={[styles.tail, paper, { left: tailX - 2 }]} />}
      </View>
    </>
  );
}

function Words({ signpost }: { signpost: Signpost }): ReactElement {
  const ink = { color: useJournalTheme().colors.sceneInk };
  const { title, question } = leadOf(signpost);
  const words = signpostWords(signpost);
  return (
    <>
      {!!question && (
        <UserText variant="bodySmall" style={[ink, styles.question]}>
          {question}
        </UserText>
      )}
      {!!title && (
        <UserText variant="titleSmall" style={ink}>
          {title}
        </UserText>
      )}
      {!!words && (
        <UserText variant="bodyMedium" style={ink}>
          {words}
        </UserText>
      )}
    </>
  );
}

function Greeting({ stop, taps }: { stop: Stop; taps: Taps }): ReactElement {
  const { colors } = useJournalTheme();
  const { day, company, arrivals, farewells, tone } = stop;
  const guests = company.filter(({ id }) => (arrivals ?? farewells)!.includes(id));
  const areInMemory = useJournal(({ people }) =>
    guests.every((guest) => people.some(({ id, inMemory }) => id === guest.id && inMemory)),
  );
  const [last = '', ...others] = guests.map(({ name }) => name ?? '').reverse();
  const names = others.length ? t('life.pair', { first: others.reverse().join(', '), last }) : last;
  return (
    <Bubble
      testID="greeting-caption"
      heading={formatShortDay(day)}
      quiet={tone === 'heavy'}
      onPress={() => guests[0] && taps.onWalker(guests[0])}>
      <UserText variant="bodyMedium" style={{ color: colors.sceneInk }}>
        {arrivals
          ? t('life.joins', { names, count: guests.length })
          : t(areInMemory ? 'life.inMemory' : 'life.goodbye', { names })}
      </UserText>
    </Bubble>
  );
}

interface Props {
  walk: Walk;
  clock: Clock;
  size: StageSize;
  taps: Taps;
}

/** What the party has stopped for: a signpost's words, or someone's first day or last. */
export function Caption({ walk, clock, size, taps }: Props): ReactElement | null {
  const { running } = clock;
  const readings = useMemo(
    () => readingsOf(walk).filter(({ inPassing }) => !running || !inPassing),
    [walk, running],
  );
  const moments = useMemo(() => readings.flatMap(({ from, to }) => [from, to]), [readings]);
  const time = useMoment(clock, moments);
  const stop = readings.findLast(({ from, to }) => from <= time && time < to)?.stop;
  if (!stop) return null;
  const { signpost } = stop;
  if (!signpost) return <Greeting stop={stop} taps={taps} />;
  return (
    <Bubble
      testID="signpost-caption"
      heading={signpostHeading(signpost)}
      starred={leadOf(signpost).starred}
      quiet={signpost.told?.tone === 'heavy'}
      tailX={walk.signpostX * size.scale}
      onPress={() => taps.onSignpost(signpost)}>
      <Words signpost={signpost} />
    </Bubble>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', marginTop: 'auto', paddingTop: 6, paddingHorizontal: EDGE },
  spacer: { flexGrow: 1 },
  lift: { flexGrow: 1, minHeight: LIFT.least, maxHeight: LIFT.most },
  bubble: {
    flexShrink: 1,
    minWidth: 150,
    minHeight: 44,
    paddingHorizontal: 10,
    paddingTop: 4,
    paddingBottom: 6,
    borderWidth: 2,
    borderRadius: 6,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  day: { flexShrink: 1 },
  question: { fontStyle: 'italic' },
  tail: {
    position: 'absolute',
    top: -2,
    bottom: 0,
    width: 4,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  pressed: { opacity: 0.8 },
});

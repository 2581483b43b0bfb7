import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { yearOf } from '@core/days';
import { findOverlap } from '@core/homes';
import { STARTING_PLACE } from '@core/looks';
import { useDraft } from '@/journal/drafts';
import { useScope } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { Hint } from '@/ui/Hint';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';
import { EarlierHomes } from './EarlierHomes';
import {
  placesDraftSchema,
  readDraft,
  toDraft,
  withReplaced,
  type PlacesDraft,
} from './homeDrafts';
import { OverlapWarning } from './OverlapWarning';
import { PlaceGrid } from './PlaceGrid';
import { firstYearOfLife, savePlaces } from './savePlaces';

/** Anything before this is taken for a slip of the finger, unless the journal goes back further. */
const EARLIEST_YEAR = 1900;

function Heading({ title, hint }: { title: string; hint: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="titleMedium">
        {title}
      </Text>
      <Hint>{hint}</Hint>
    </View>
  );
}

export function PlacesScreen({ onboarding = false }: { onboarding?: boolean }): ReactElement {
  const scope = useScope();
  const saved = useJournal((state) => state.homes);
  const thisYear = yearOf(useToday());
  const draft = useDraft('places', placesDraftSchema);
  const [edited, setEdited] = useState(false);
  const [saveTried, setSaveTried] = useState(false);
  const scroller = useRef<ScrollView>(null);

  const { currentPlace, homes } = draft.value ?? {
    currentPlace: saved?.currentPlace ?? STARTING_PLACE,
    homes: saved?.residences.map(toDraft) ?? [],
  };
  const earliest = Math.min(
    EARLIEST_YEAR,
    firstYearOfLife(scope, saved?.residences ?? [], thisYear),
  );
  const range = { earliest, latest: thisYear };
  const residences = homes.flatMap((home) => readDraft(home, range).residence ?? []);
  const unfinished = homes.find((home) => !residences.some(({ id }) => id === home.id));
  const overlap = findOverlap(residences, thisYear);
  const elsewhere = residences.find((home) => home.endYear === null && home.place !== currentPlace);

  function edit(change: Partial<PlacesDraft>): void {
    if (change.homes && change.homes.length !== homes.length) setSaveTried(false);
    setEdited(true);
    draft.set({ currentPlace, homes, ...change });
  }

  const save = useAction(async () => {
    setSaveTried(true);
    if (unfinished || overlap) {
      // The reasons are listed last, and need a frame to appear.
      requestAnimationFrame(() => scroller.current?.scrollToEnd());
    } else if (await savePlaces(scope, currentPlace, residences, thisYear)) {
      await draft.erase();
      if (!onboarding) goBack();
    }
  });

  const title = t(onboarding ? 'places.onboardingTitle' : 'places.title');
  const leave = onboarding ? 'none' : 'back';
  // An edit made before the draft is back would replace it.
  if (draft.value === undefined) return <Screen title={title} leave={leave} />;
  return (
    <Screen
      title={title}
      leave={leave}
      actions={
        <Button mode="contained" onPress={save.run}>
          {t('common.save')}
        </Button>
      }>
      {save.error && (
        <View style={styles.failure}>
          <ErrorText>{save.error}</ErrorText>
        </View>
      )}
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.column}>
        {draft.value && !edited && (
          <Notice
            icon="pencil-outline"
            text={t('places.unsaved')}
            actions={[{ label: t('places.discard'), onPress: draft.erase }]}
          />
        )}
        <Heading title={t('places.current')} hint={t('places.currentHint')} />
        <PlaceGrid
          label={t('places.current')}
          chosen={currentPlace}
          onChoose={(place) => edit({ currentPlace: place })}
        />
        <Heading title={t('places.earlier')} hint={t('places.earlierHint')} />
        <EarlierHomes
          homes={homes}
          range={range}
          saveTried={saveTried}
          onChange={(changed) => edit({ homes: changed })}
        />
        {overlap && (
          <OverlapWarning
            overlap={overlap}
            onFix={(id, fixed) => edit({ homes: withReplaced(homes, id, fixed.map(toDraft)) })}
          />
        )}
        {elsewhere && !overlap && elsewhere.place !== saved?.currentPlace && (
          <Notice
            icon="map-marker-outline"
            text={t('places.elsewhere', {
              place: t(`places.names.${elsewhere.place}`),
              current: t(`places.names.${currentPlace}`),
            })}
            actions={[
              {
                label: t('places.makeCurrent', { place: t(`places.names.${elsewhere.place}`) }),
                onPress: () => edit({ currentPlace: elsewhere.place }),
              },
            ]}
          />
        )}
        {saveTried && unfinished && (
          <ErrorText>
            {t('places.checkYears', { place: t(`places.names.${unfinished.place}`) })}
          </ErrorText>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { padding: 16, paddingTop: 8, gap: 12 },
  heading: { gap: 2, marginTop: 8 },
  failure: { paddingHorizontal: 16, paddingVertical: 8 },
});

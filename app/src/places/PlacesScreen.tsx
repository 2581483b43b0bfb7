import { useDeferredValue, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { DraftNotice } from '@/ui/DraftNotice';
import { ErrorText } from '@/ui/ErrorText';
import { Hint } from '@/ui/Hint';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';
import { EarlierHomes } from './EarlierHomes';
import { HomeDetails } from './HomeDetails';
import { PlaceGrid } from './PlaceGrid';
import { presentDetails, withCurrentPlace, withPresentDetails } from './placesForm';
import { usePlaces } from './usePlaces';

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
  const places = usePlaces();
  const { edit, saved } = places;
  const { form } = edit;
  const scroller = useRef<ScrollView>(null);
  // The grid fills the screen, so what lies below it can follow.
  const showsRest = useDeferredValue(edit.isReady);

  const save = useAction(async () => {
    const outcome = await places.save();
    // The reasons are listed last, and need a frame to appear.
    if (outcome === 'faulty') requestAnimationFrame(() => scroller.current?.scrollToEnd());
    if (outcome === 'saved' && !onboarding) goBack();
  });

  const title = t(onboarding ? 'places.onboardingTitle' : 'places.title');
  const leave = onboarding ? 'none' : 'back';
  if (!edit.isReady) return <Screen title={title} leave={leave} />;
  return (
    <Screen
      title={title}
      leave={leave}
      actions={
        <Button mode="contained" onPress={() => void save.run()}>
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
        <DraftNotice edit={edit} />
        <Heading title={t('places.current')} hint={t('places.currentHint')} />
        <PlaceGrid
          label={t('places.current')}
          chosen={form.currentPlace}
          onChoose={(place) => edit.change(withCurrentPlace(form, saved, place))}
        />
        {showsRest && (
          <>
            <HomeDetails
              label={t('places.currentName')}
              details={presentDetails(form)}
              onChange={(details) => edit.change(withPresentDetails(form, details))}
            />
            <Heading title={t('places.earlier')} hint={t('places.earlierHint')} />
            <EarlierHomes places={places} />
          </>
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

import { useState, type ReactElement } from 'react';
import type { PlaceId } from '@core/looks';
import { newId } from '@/platform/ids';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { Hint } from '@/ui/Hint';
import { Sheet } from '@/ui/Sheet';
import { HomeCard } from './HomeCard';
import { HomeDetails } from './HomeDetails';
import { HomeYears } from './HomeYears';
import { OverlapWarning } from './OverlapWarning';
import { PlaceGrid } from './PlaceGrid';
import { nameOfHome, toDraft, withReplaced, type HomeDraft } from './placesForm';
import type { Places } from './usePlaces';

const BLANK = { start: '', end: '', name: '', hemisphere: null, confirmed: true };

/** The list of homes, and last whatever stands in the way of saving it. */
export function EarlierHomes({ places }: { places: Places }): ReactElement {
  const { edit, overlap, unfinished, saveTried, changeHomes } = places;
  const { homes, formerPlaces } = edit.form;
  /** The id of the home or former place, which may be a new home's. */
  const [choosingFor, setChoosingFor] = useState<string | null>(null);
  const chosen = [...homes, ...formerPlaces].find(({ id }) => id === choosingFor);
  const stopChoosing = (): void => setChoosingFor(null);
  const replace = (home: HomeDraft): void => changeHomes(withReplaced(homes, home.id, [home]));

  function choose(id: string, place: PlaceId): void {
    const placed = <T extends { id: string }>(list: T[]): T[] =>
      list.map((one) => (one.id === id ? { ...one, place } : one));
    if (chosen) edit.change({ homes: placed(homes), formerPlaces: placed(formerPlaces) });
    else changeHomes([...homes, { ...BLANK, id, place }]);
    stopChoosing();
  }

  return (
    <>
      {formerPlaces.map(({ id, place, untilYear }) => (
        <HomeCard
          key={id}
          testID="former-place"
          place={place}
          onChoosePlace={() => setChoosingFor(id)}
          onRemove={() =>
            edit.change({ formerPlaces: formerPlaces.filter((one) => one.id !== id) })
          }>
          <Hint>{t('places.former', { year: untilYear })}</Hint>
        </HomeCard>
      ))}
      {homes.map((home) => (
        <HomeCard
          key={home.id}
          testID="home"
          place={home.place}
          onChoosePlace={() => setChoosingFor(home.id)}
          onRemove={() => changeHomes(withReplaced(homes, home.id, []))}>
          <HomeYears home={home} places={places} onChange={replace} />
          <HomeDetails
            label={t('places.name')}
            details={home}
            onChange={(details) => replace({ ...home, ...details })}
          />
        </HomeCard>
      ))}
      <Button mode="outlined" icon="plus" onPress={() => setChoosingFor(newId())}>
        {t('places.add')}
      </Button>
      {overlap && (
        <OverlapWarning
          overlap={overlap}
          onFix={(id, fixed) => changeHomes(withReplaced(homes, id, fixed.map(toDraft)))}
        />
      )}
      {saveTried && unfinished && (
        <ErrorText>{t('places.checkYears', { place: nameOfHome(unfinished) })}</ErrorText>
      )}
      {choosingFor && (
        <Sheet
          title={t('places.choose')}
          onDismiss={stopChoosing}
          actions={<Button onPress={stopChoosing}>{t('common.cancel')}</Button>}>
          <PlaceGrid
            label={t('places.choose')}
            chosen={chosen?.place ?? null}
            onChoose={(place) => choose(choosingFor, place)}
          />
        </Sheet>
      )}
    </>
  );
}

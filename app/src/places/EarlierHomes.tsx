import { useState, type ReactElement } from 'react';
import type { PlaceId } from '@core/looks';
import { newId } from '@/platform/ids';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { HomeCard } from './HomeCard';
import { withReplaced, type HomeDraft, type YearRange } from './homeDrafts';
import { PlaceGrid } from './PlaceGrid';

interface Props {
  homes: HomeDraft[];
  range: YearRange;
  saveTried: boolean;
  onChange: (homes: HomeDraft[]) => void;
}

export function EarlierHomes({ homes, range, saveTried, onChange }: Props): ReactElement {
  const [choosingFor, setChoosingFor] = useState<HomeDraft | 'new' | null>(null);
  const stopChoosing = (): void => setChoosingFor(null);

  function choose(home: HomeDraft | 'new', place: PlaceId): void {
    if (home === 'new') onChange([...homes, { id: newId(), place, start: '', end: '' }]);
    else onChange(withReplaced(homes, home.id, [{ ...home, place }]));
    stopChoosing();
  }

  return (
    <>
      {homes.map((home) => (
        <HomeCard
          key={home.id}
          home={home}
          range={range}
          saveTried={saveTried}
          onChange={(changed) => onChange(withReplaced(homes, home.id, [changed]))}
          onChoosePlace={() => setChoosingFor(home)}
          onRemove={() => onChange(withReplaced(homes, home.id, []))}
        />
      ))}
      <Button mode="outlined" icon="plus" onPress={() => setChoosingFor('new')}>
        {t('places.add')}
      </Button>
      {choosingFor && (
        <Sheet
          title={t('places.choose')}
          onDismiss={stopChoosing}
          actions={<Button onPress={stopChoosing}>{t('common.cancel')}</Button>}>
          <PlaceGrid
            label={t('places.choose')}
            chosen={choosingFor === 'new' ? null : choosingFor.place}
            onChoose={(place) => choose(choosingFor, place)}
          />
        </Sheet>
      )}
    </>
  );
}

import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { yearOf } from '@core/days';
import { HATS, type Hat, type Look } from '@core/looks';
import { useJournal } from '@/journal/store';
import { t } from '@/strings';
import { Hint } from '@/ui/Hint';
import { YearPicker } from '@/ui/YearPicker';
import { ChoiceGrid } from './ChoiceGrid';
import { personThumbnail } from './thumbnails';

/** Offered even in a new journal, whose past may be written later. */
const YEARS_BACK = 10;

interface Props {
  look: Look;
  hat: Hat;
  year: number;
  thisYear: number;
  onYear: (year: number) => void;
  onChoose: (hat: Hat) => void;
}

export function HatChoices({ look, hat, year, thisYear, onYear, onChoose }: Props): ReactElement {
  const pictured = useDeferredValue(look);
  const firstYear = useJournal(({ overview, homes, people, avatar }) =>
    Math.min(
      thisYear - YEARS_BACK,
      ...[...overview.months.keys()].slice(0, 1).map(yearOf),
      ...(homes?.residences ?? []).map(({ startYear }) => startYear),
      ...people.map(({ startDate }) => yearOf(startDate)),
      ...Object.keys(avatar?.hatsByYear ?? {}).map(Number),
    ),
  );
  const years = useMemo(
    () => Array.from({ length: thisYear - firstYear + 1 }, (_, index) => firstYear + index),
    [firstYear, thisYear],
  );
  return (
    <>
      <YearPicker years={years} selected={year} onSelect={onYear} />
      <ChoiceGrid
        title={t('avatar.hatIn', { year })}
        ids={HATS}
        chosen={hat}
        nameOf={(id) => t(`avatar.hat.${id}`)}
        pictureOf={(id) => personThumbnail(pictured, 'hat', id)}
        onChoose={onChoose}
        columns={6}
      />
      <Hint>{t('avatar.hatsCarryOn')}</Hint>
    </>
  );
}

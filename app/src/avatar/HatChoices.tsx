import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { chapterYears } from '@core/chapters';
import { hatIn } from '@core/hats';
import { HATS } from '@core/looks';
import { useJournal } from '@/journal/store';
import { t } from '@/strings';
import { Hint } from '@/ui/Hint';
import { YearPicker } from '@/ui/YearPicker';
import { ChoiceGrid } from './ChoiceGrid';
import { chooseHat, useDraftAvatar, type Draft } from './draft';
import { personThumbnail } from './thumbnails';

/** Offered even in a new journal, whose past may be written later. */
const YEARS_BACK = 10;

function HatGrid({ draft, year }: { draft: Draft; year: number }): ReactElement {
  const avatar = useDraftAvatar(draft);
  const pictured = useDeferredValue(avatar.look);
  return (
    <ChoiceGrid
      title={t('avatar.hatIn', { year })}
      ids={HATS}
      chosen={hatIn(avatar, year)}
      nameOf={(hat) => t(`avatar.hat.${hat}`)}
      pictureOf={(hat) => personThumbnail(pictured, 'hat', hat)}
      onChoose={(hat) => chooseHat(draft, year, hat)}
      columns={6}
    />
  );
}

interface Props {
  draft: Draft;
  year: number;
  thisYear: number;
  onYear: (year: number) => void;
}

export function HatChoices({ draft, year, thisYear, onYear }: Props): ReactElement {
  const { overview, homes, people } = useJournal();
  const years = useMemo(() => {
    const life = { months: overview.months.keys(), homes: homes ?? { residences: [] }, people };
    const chapters = chapterYears(life, thisYear);
    const recent = Array.from({ length: YEARS_BACK + 1 }, (_, ago) => thisYear - ago);
    return [...new Set([...chapters, ...recent])].sort((a, b) => a - b);
  }, [overview, homes, people, thisYear]);
  return (
    <>
      <YearPicker years={years} selected={year} onSelect={onYear} />
      <HatGrid draft={draft} year={year} />
      <Hint>{t('avatar.hatsCarryOn')}</Hint>
    </>
  );
}

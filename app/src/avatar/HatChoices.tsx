import { useDeferredValue, type ReactElement } from 'react';
import { hatIn } from '@core/hats';
import { HATS } from '@core/looks';
import { useChapterYears } from '@/journal/store';
import { t } from '@/strings';
import { Hint } from '@/ui/Hint';
import { YearPicker } from '@/ui/YearPicker';
import { ChoiceGrid } from './ChoiceGrid';
import { useChangeDraft, useDraftAvatar, type Draft } from './draft';
import { personThumbnail } from './thumbnails';

/** Offered even in a new journal, whose past may be written later. */
const YEARS_BACK = 10;

function HatGrid({ draft, year }: { draft: Draft; year: number }): ReactElement {
  const avatar = useDraftAvatar(draft);
  const change = useChangeDraft(draft);
  const pictured = useDeferredValue(avatar.look);
  return (
    <ChoiceGrid
      title={t('avatar.hatIn', { year })}
      ids={HATS}
      chosen={hatIn(avatar, year)}
      nameOf={(hat) => t(`avatar.hat.${hat}`)}
      pictureOf={(hat) => personThumbnail(pictured, 'hat', hat)}
      onChoose={(hat) =>
        change((now) => ({ ...now, hatsByYear: { ...now.hatsByYear, [year]: hat } }))
      }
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
  const recent = Array.from({ length: YEARS_BACK + 1 }, (_, ago) => thisYear - ago);
  const years = [...new Set([...useChapterYears(), ...recent])].sort((a, b) => a - b);
  return (
    <>
      <YearPicker years={years} selected={year} onSelect={onYear} />
      <HatGrid draft={draft} year={year} />
      <Hint>{t('avatar.hatsCarryOn')}</Hint>
    </>
  );
}

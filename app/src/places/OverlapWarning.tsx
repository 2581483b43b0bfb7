import type { ReactElement } from 'react';
import { fixedHomes, type Overlap } from '@core/homes';
import type { Residence } from '@core/records';
import { newId } from '@/platform/ids';
import { t } from '@/strings';
import { Notice } from '@/ui/Notice';
import { nameOfHome } from './placesForm';

function wordsFor(home: Residence): {
  place: string;
  start: number;
  end: number | null;
} {
  return { place: nameOfHome(home), start: home.startYear, end: home.endYear };
}

const nameOf = (home: Residence): string =>
  t(home.endYear === null ? 'places.openHome' : 'places.closedHome', wordsFor(home));

interface Props {
  overlap: Overlap;
  onFix: (id: string, replacements: Residence[]) => void;
}

export function OverlapWarning({ overlap, onFix }: Props): ReactElement {
  const { first, second, year, fix } = overlap;
  const fixed = fixedHomes(overlap, newId);
  return (
    <Notice
      icon="alert-outline"
      text={t('places.overlap', { first: nameOf(first), second: nameOf(second), year })}
      actions={[
        {
          label: t(`places.fixes.${fix.action}`, wordsFor(fixed[0] ?? fix.home)),
          onPress: () => onFix(fix.home.id, fixed),
        },
      ]}
    />
  );
}

import type { ReactElement } from 'react';
import { yearOf } from '@core/days';
import { presentAbode, statedHomeIn } from '@core/homes';
import { t } from '@/strings';
import type { Life, Slide } from '@/world/chapter/episodes';
import { namesOf } from '../summary/recapWords';
import { Emblems } from './Emblems';
import { Plate, YEAR_SIZE } from './Plate';

interface Props {
  life: Life;
  slide: Slide;
  slides: Slide[];
  headline?: string | null;
}

/** A backdrop is no fact, so the place is named only where the user said that they lived. */
export function YearTitle({ life, slide, slides, headline }: Props): ReactElement {
  const year = yearOf(slide.day);
  const { homes, today } = life;
  const home = year === yearOf(today) ? presentAbode(homes) : statedHomeIn(homes, year);
  const names = namesOf(slide.people);
  return (
    <Plate
      title={String(year)}
      size={YEAR_SIZE}
      subtitle={headline}
      lines={[
        home && (home.name || t(`places.names.${home.place}`)),
        names && t('play.with', { names }),
      ]}>
      <Emblems slides={slides} />
    </Plate>
  );
}

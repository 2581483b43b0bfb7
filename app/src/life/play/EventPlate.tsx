import type { ReactElement } from 'react';
import { t } from '@/strings';
import type { Slide } from '@/world/chapter/episodes';
import type { ActivityName } from '@/world/chapter/plan';
import { namesOf } from '../summary/recapWords';
import { Plate } from './Plate';

/** The card for a greeting, a farewell, an activity or a move. */
export function EventPlate({ slide }: { slide: Slide }): ReactElement | null {
  const { card, activity, move } = slide;
  const names = namesOf(slide.people);
  if (move) {
    const { name, place } = move.to;
    const where = t('play.move', { at: t(`summary.at.${place}`), year: move.year });
    return <Plate title={t('play.movingDay')} size={44} lines={[name, where]} />;
  }
  if (activity) {
    const title = t(`life.activity.${activity as ActivityName}`);
    return <Plate title={title} size={44} lines={[names && t('play.with', { names })]} />;
  }
  if (!names || (card !== 'hello' && card !== 'goodbye' && card !== 'inMemory')) return null;
  return <Plate title={t(`play.${card}`, { names })} />;
}

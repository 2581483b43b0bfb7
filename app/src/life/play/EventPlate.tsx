import type { ReactElement } from 'react';
import { yearOf } from '@core/days';
import { t } from '@/strings';
import type { Slide } from '@/world/chapter/episodes';
import type { ActivityName } from '@/world/chapter/plan';
import { namesOf } from '../summary/recapWords';
import { Plate, YEAR_SIZE } from './Plate';

/** The card for a greeting, a farewell, an activity or a move. */
export function EventPlate({ slide }: { slide: Slide }): ReactElement | null {
  const { card, day, activity, move, isUnwritten } = slide;
  const names = namesOf(slide.people);
  if (move) {
    const { name, place } = move.to;
    const where = t('play.move', { at: t(`summary.at.${place}`), year: move.year });
    return <Plate title={t('play.movingDay')} size={44} lines={[name, where]} />;
  }
  if (activity) {
    return <Plate title={t(`life.activity.${activity as ActivityName}`)} size={44} />;
  }
  const isGreeting = card === 'hello' || card === 'goodbye' || card === 'inMemory';
  const greeting = names && isGreeting ? t(`play.${card}`, { names }) : null;
  if (isUnwritten)
    return <Plate title={String(yearOf(day))} size={YEAR_SIZE} subtitle={greeting} />;
  return greeting ? <Plate title={greeting} /> : null;
}

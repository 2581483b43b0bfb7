import { currentAbode, openHomeOf, type Abode } from '@core/homes';
import { afterCorrection, afterMove, yearOfMove } from '@core/moves';
import type { Homes } from '@core/records';
import { newId } from '@/platform/ids';
import { t } from '@/strings';
import { ask } from '@/ui/messages';

/** The homes once `to` is the current place. Null if the user backs out. */
export async function askAboutMove(
  homes: Homes,
  to: Abode,
  thisYear: number,
): Promise<Homes | null> {
  const open = openHomeOf(homes);
  const from = open && open.place !== to.place ? open : currentAbode(homes);
  const reason = await ask({
    title: t('places.moveQuestion'),
    message: t('places.moveExplained', {
      from: t(`places.names.${from.place}`),
      to: t(`places.names.${to.place}`),
      year: yearOfMove(homes, to, thisYear),
    }),
    choices: [
      { label: t('common.cancel'), answer: null },
      { label: t('places.correcting'), answer: 'correcting' },
      { label: t('places.moved'), answer: 'moved' },
    ],
  });
  if (reason === null) return null;
  return reason === 'moved' ? afterMove(homes, to, thisYear, newId) : afterCorrection(homes, to);
}

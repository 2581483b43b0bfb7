import type { ReactElement } from 'react';
import { z } from 'zod';
import { versionOf } from '@core/journalIndex';
import { newNameIn } from '@core/newNames';
import type { Memory } from '@core/records';
import { mayBeTold } from '@core/story/mayBeTold';
import { textOf } from '@core/story/words';
import { useLoaded } from '@/async/useLoaded';
import { useScope } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { useNoted } from '@/journal/useNoted';
import { inSlices } from '@/platform/turns';
import { t } from '@/strings';
import { goTo } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';

const MONTHS_READ = 2;
/** Two months of full Daily 20s. */
const CHARACTERS_READ = 17_000;
/** Leaves the moments after a Save to the Save. */
const PAUSE_MS = 1000;

const namesSchema = z.array(z.string());

/** No fewer than a week's, however long they are. */
function latestWithin(memories: Memory[], characters: number): Memory[] {
  let [count, size] = [0, 0];
  while (count < memories.length && (count < 7 || size < characters))
    size += textOf(memories.at(-++count)!).length;
  return memories.slice(memories.length - count);
}

/** "Add Sam to your walk?" Either answer is the last word on that name. */
export function useNameOffer(): ReactElement | null {
  const scope = useScope();
  const [offered, note] = useNoted('names', namesSchema);
  const { index, overview, people } = useJournal();
  const months = [...overview.months.keys()].slice(-MONTHS_READ);
  const { value: found } = useLoaded(
    JSON.stringify([
      offered === undefined || offered,
      people.map(({ name, otherNames }) => [name, otherNames]),
    ]),
    async () => {
      if (offered === undefined) return null;
      const read = await Promise.all(months.map((month) => scope.journal.memoriesIn(month)));
      const recent = latestWithin(read.flat(), CHARACTERS_READ);
      return inSlices(
        newNameIn(
          recent.filter((memory) => mayBeTold(memory, people)),
          people,
          offered ?? [],
        ),
      );
    },
    { version: months.map((month) => versionOf(index, month)).join(), delayMs: PAUSE_MS },
  );
  if (!found) return null;

  const { name, days } = found;
  const answered = (): void => note([...(offered ?? []), name]);
  return (
    <Notice
      icon="account-plus-outline"
      text={t('people.offer.question', { name, days })}
      actions={[
        { label: t('people.offer.decline'), onPress: answered },
        {
          label: t('people.offer.accept', { name }),
          onPress() {
            answered();
            goTo('Person', { name });
          },
        },
      ]}
    />
  );
}

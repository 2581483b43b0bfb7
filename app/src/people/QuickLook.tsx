import { useDeferredValue, type ReactElement } from 'react';
import type { Look } from '@core/looks';
import { ChoiceGrid } from '@/avatar/ChoiceGrid';
import { PartChoices } from '@/avatar/PartChoices';
import { PetLookPicker } from '@/avatar/PetLookPicker';
import { personThumbnail } from '@/avatar/thumbnails';
import { t } from '@/strings';
import { speciesOf } from './personForm';
import type { PersonEditor } from './usePersonEditor';

type Head = Pick<Look, 'hair' | 'hairColour'> & { beard?: boolean };

const HEADS = {
  short: { hair: 'short', hairColour: 'darkBrown' },
  bearded: { hair: 'sidePart', hairColour: 'brown', beard: true },
  coily: { hair: 'coily', hairColour: 'black' },
  fair: { hair: 'sidePart', hairColour: 'blond' },
  grey: { hair: 'short', hairColour: 'grey' },
  bald: { hair: 'bald', hairColour: 'white', beard: true },
  long: { hair: 'long', hairColour: 'black' },
  bob: { hair: 'bob', hairColour: 'brown' },
  braids: { hair: 'braids', hairColour: 'black' },
  ponytail: { hair: 'ponytail', hairColour: 'blond' },
  bun: { hair: 'bun', hairColour: 'grey' },
  headscarf: { hair: 'headscarf', hairColour: 'blue' },
} satisfies Record<string, Head>;
type HeadId = keyof typeof HEADS;
const HEAD_IDS = Object.keys(HEADS) as HeadId[];

function withHead(look: Look, { beard, ...hair }: Head): Look {
  const extras = look.extras.filter((extra) => extra !== 'beard');
  return { ...look, ...hair, extras: beard ? [...extras, 'beard'] : extras };
}

const hasHead = ({ hair, hairColour }: Look, head: Head): boolean =>
  hair === head.hair && hairColour === head.hairColour;

/** The two choices that make someone recognisable: a head and a skin, or a shape and a coat. */
export function QuickLook({ editor: { form, wear } }: { editor: PersonEditor }): ReactElement {
  const species = speciesOf(form.kind);
  const look = form.looks.human;
  const pictured = useDeferredValue(look);
  // They lie at the foot of the screen, so they can follow the rest of the form by a frame.
  const showsSkins = useDeferredValue(true, false);
  if (species !== 'human')
    return <PetLookPicker species={species} look={form.looks[species]} onChange={wear} />;
  return (
    <>
      <ChoiceGrid
        title={t('people.head')}
        ids={HEAD_IDS}
        chosen={HEAD_IDS.find((id) => hasHead(look, HEADS[id])) ?? null}
        nameOf={(id) => t(`people.heads.${id}`)}
        pictureOf={(id) => personThumbnail(withHead(pictured, HEADS[id]), 'head')}
        onChoose={(id) => wear(withHead(look, HEADS[id]))}
        columns={6}
      />
      {showsSkins && <PartChoices tab="skin" look={look} onChange={wear} />}
    </>
  );
}

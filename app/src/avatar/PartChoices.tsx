import { useDeferredValue, type ReactElement } from 'react';
import {
  BODIES,
  EXTRAS,
  GLASSES,
  HAIR_COLOURS,
  HAIR_STYLES,
  OUTFIT_COLOURS,
  OUTFITS,
  SKINS,
  type Look,
} from '@core/looks';
import { t } from '@/strings';
import { Hint } from '@/ui/Hint';
import { CLOTH_TONES, HAIR_TONES, HEADSCARF_TONES } from '@/world/figures/tones';
import { ChoiceGrid } from './ChoiceGrid';
import { personThumbnail, swatch } from './thumbnails';

export const LOOK_TABS = ['body', 'skin', 'hair', 'clothes', 'glasses', 'extras'] as const;
export type LookTab = (typeof LOOK_TABS)[number];

interface Props {
  tab: LookTab;
  look: Look;
  onChange: (look: Look) => void;
}

export function PartChoices({ tab, look, onChange }: Props): ReactElement {
  // The tick and the preview come first; the thumbnails follow.
  const pictured = useDeferredValue(look);
  const choosing = <Part extends Exclude<keyof Look, 'extras'>>(
    part: Part,
  ): { title: string; chosen: Look[Part]; onChoose: (id: Look[Part]) => void } => ({
    title: t(`avatar.parts.${part as keyof Look}`),
    chosen: look[part],
    onChoose: (id) => onChange({ ...look, [part]: id }),
  });

  switch (tab) {
    case 'body':
      return (
        <ChoiceGrid
          {...choosing('body')}
          ids={BODIES}
          nameOf={(id) => t(`avatar.body.${id}`)}
          pictureOf={(body) => personThumbnail({ ...pictured, body }, 'figure')}
          columns={3}
          largestScale={4}
          captioned
        />
      );
    case 'skin':
      return (
        <ChoiceGrid
          {...choosing('skin')}
          ids={SKINS}
          nameOf={(id) => t(`avatar.skin.${id}`)}
          pictureOf={(skin) => personThumbnail({ ...pictured, skin }, 'head')}
          columns={5}
        />
      );
    case 'hair': {
      const colour = look.hair === 'headscarf' ? 'headscarfColour' : 'hairColour';
      const tones = look.hair === 'headscarf' ? HEADSCARF_TONES : HAIR_TONES;
      return (
        <>
          <ChoiceGrid
            {...choosing('hair')}
            ids={HAIR_STYLES}
            nameOf={(id) => t(`avatar.hair.${id}`)}
            pictureOf={(hair) => personThumbnail({ ...pictured, hair }, 'head')}
            columns={6}
          />
          <ChoiceGrid
            {...choosing('hairColour')}
            title={t(`avatar.parts.${colour}`)}
            ids={HAIR_COLOURS}
            nameOf={(id) => t(`avatar.${colour}.${id}`)}
            pictureOf={(id) => swatch(tones[id])}
            columns={5}
            largestScale={2}
          />
        </>
      );
    }
    case 'clothes':
      return (
        <>
          <ChoiceGrid
            {...choosing('outfit')}
            ids={OUTFITS}
            nameOf={(id) => t(`avatar.outfit.${id}`)}
            pictureOf={(outfit) => personThumbnail({ ...pictured, outfit }, 'figure')}
            columns={6}
          />
          <ChoiceGrid
            {...choosing('outfitColour')}
            ids={OUTFIT_COLOURS}
            nameOf={(id) => t(`avatar.outfitColour.${id}`)}
            pictureOf={(id) => swatch(CLOTH_TONES[id])}
            columns={5}
            largestScale={2}
          />
        </>
      );
    case 'glasses': {
      const extras = pictured.extras.filter((extra) => extra !== 'sunglasses');
      return (
        <>
          <ChoiceGrid
            {...choosing('glasses')}
            ids={GLASSES}
            nameOf={(id) => t(`avatar.glasses.${id}`)}
            pictureOf={(glasses) => personThumbnail({ ...pictured, glasses, extras }, 'head')}
            columns={3}
            captioned
          />
          {look.extras.includes('sunglasses') && <Hint>{t('avatar.behindSunglasses')}</Hint>}
        </>
      );
    }
    case 'extras':
      return (
        <>
          <ChoiceGrid
            title={t('avatar.parts.extras')}
            ids={EXTRAS}
            chosen={look.extras}
            nameOf={(id) => t(`avatar.extras.${id}`)}
            pictureOf={(id) => personThumbnail({ ...pictured, extras: [id] }, 'figure')}
            onChoose={(id) =>
              onChange({
                ...look,
                extras: EXTRAS.filter((extra) => look.extras.includes(extra) !== (extra === id)),
              })
            }
            columns={3}
            captioned
          />
          <Hint>{t('avatar.extrasCombine')}</Hint>
        </>
      );
  }
}

import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { hatIn } from '@core/hats';
import type { PlaceId } from '@core/looks';
import { t } from '@/strings';
import { COLUMN_WIDTH } from '@/ui/theme';
import { avatarRole } from '@/world/chapter/company';
import { STRIP } from '@/world/places/place';
import { scaleToFit } from '@/world/render/scale';
import { useSceneClock } from '@/world/render/useSceneClock';
import { Stroll } from '@/world/strip/Stroll';
import { useDraftAvatar, type Draft } from './draft';

const SHARE_OF_SCREEN = 0.27;

interface Props {
  draft: Draft;
  year: number;
  hatless: boolean;
  place: PlaceId;
}

export function WalkingPreview({ draft, year, hatless, place }: Props): ReactElement {
  const avatar = useDraftAvatar(draft);
  const { look } = avatar;
  const hat = hatless ? 'none' : hatIn(avatar, year);
  const role = useMemo(
    () => ({ ...avatarRole({ ...avatar, id: 'avatar' }, year), hat }),
    [avatar, year, hat],
  );
  const screen = useWindowDimensions();
  const { clock } = useSceneClock(useIsFocused());
  const scale = scaleToFit(screen.height * SHARE_OF_SCREEN, STRIP.height);
  const width = Math.ceil(Math.min(screen.width, COLUMN_WIDTH) / scale);
  return (
    <Stroll
      testID="avatar-preview"
      accessible
      role="img"
      aria-label={t('avatar.preview', {
        skin: t(`avatar.skin.${look.skin}`),
        hair: t(`avatar.hair.${look.hair}`),
        outfit: t(`avatar.outfit.${look.outfit}`),
        hat: t(`avatar.hat.${hat}`),
      })}
      avatar={role}
      place={place}
      x={Math.round(width / 2)}
      width={width}
      scale={scale}
      clock={clock}
    />
  );
}

import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { hatIn } from '@core/hats';
import type { PlaceId } from '@core/looks';
import { t } from '@/strings';
import { COLUMN_WIDTH } from '@/ui/theme';
import { STRIP } from '@/world/places/place';
import { endlessWalk } from '@/world/render/camera';
import { PersonFigure } from '@/world/render/Figure';
import { scaleToFit } from '@/world/render/scale';
import { Scene } from '@/world/render/Scene';
import { Scenery } from '@/world/render/Scenery';
import { useSceneClock } from '@/world/render/useSceneClock';
import { Sky } from '@/world/sky/Sky';
import { useSky } from '@/world/sky/useSky';
import { WALK_SPEED } from '@/world/strip/useWalk';
import { useDraftAvatar, type Draft } from './draft';

const SHARE_OF_SCREEN = 0.27;
const CAMERA = endlessWalk(WALK_SPEED);

interface Props {
  draft: Draft;
  year: number;
  hatless: boolean;
  place: PlaceId;
}

export function WalkingPreview({ draft, year, hatless, place }: Props): ReactElement {
  const { look, hatsByYear } = useDraftAvatar(draft);
  const hat = hatless ? 'none' : hatIn({ hatsByYear }, year);
  const screen = useWindowDimensions();
  const { clock } = useSceneClock(useIsFocused());
  const sky = useSky();
  const scale = scaleToFit(screen.height * SHARE_OF_SCREEN, STRIP.height);
  const width = Math.ceil(Math.min(screen.width, COLUMN_WIDTH) / scale);
  return (
    <Scene
      testID="avatar-preview"
      accessible
      role="img"
      aria-label={t('avatar.preview', {
        skin: t(`avatar.skin.${look.skin}`),
        hair: t(`avatar.hair.${look.hair}`),
        outfit: t(`avatar.outfit.${look.outfit}`),
        hat: t(`avatar.hat.${hat}`),
      })}
      width={width}
      height={STRIP.height}
      scale={scale}
      night={sky.light === 'night'}
      clock={clock}>
      <Sky state={sky} />
      <Scenery place={place} size="strip" camera={CAMERA} />
      <PersonFigure look={look} hat={hat} pose="walk" x={Math.round(width / 2)} y={STRIP.feet} />
    </Scene>
  );
}

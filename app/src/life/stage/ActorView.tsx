import { memo, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { t } from '@/strings';
import { PixelText } from '@/ui/PixelText';
import { useJournalTheme } from '@/ui/theme';
import { clipsDuring, pathOf, showingsOf, type Showing } from '@/world/chapter/excerpts';
import type { Actor, Clip, Role, Span } from '@/world/chapter/plan';
import type { PetPose } from '@/world/figures/petPoses';
import type { PersonPose } from '@/world/figures/poses';
import { PersonFigure, PetFigure } from '@/world/render/Figure';
import { useScene } from '@/world/render/Scene';
import { shownDuring } from '@/world/render/timeline';
import { Track } from '@/world/render/Track';
import { useMoment, useStretch } from './useMoment';

const NAME_MS = 3000;
const TAG_WIDTH = 160;
const THUMB = 44;

/** Poses overlap by an instant, or a frame that falls on the change could show neither. */
const overlapping = ([from, to]: Span): Span => [Math.max(0, from - 2), Math.max(0, to - 1)];

const Pose = memo(function Pose({
  role,
  pose,
  ...placement
}: { role: Role } & Pick<Showing, 'pose' | 'facing' | 'startAt'>): ReactElement {
  return role.species === 'human' ? (
    <PersonFigure look={role.look} hat={role.hat} pose={pose as PersonPose} {...placement} />
  ) : (
    <PetFigure look={role.look} pose={pose as PetPose} {...placement} />
  );
});

/** Covers a figure, and shows its name for a while when tapped. */
function NameTag({ role }: { role: Role }): ReactElement {
  const { colors } = useJournalTheme();
  const { scale } = useScene();
  const [shown, setShown] = useState(false);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setShown(false), NAME_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  const name = role.name ?? t('life.you');
  const height = Math.max(THUMB, (role.species === 'human' ? 32 : 15) * scale);
  const width = Math.max(THUMB, (role.species === 'human' ? 14 : 22) * scale);
  return (
    <>
      <Pressable
        role="button"
        aria-label={name}
        tabIndex={-1}
        testID="walker"
        style={[styles.placed, { left: -width / 2, top: -height, width, height }]}
        onPress={() => setShown(!shown)}
      />
      {shown && (
        <View style={[styles.placed, styles.tag, { bottom: height + 2 * scale }]}>
          <PixelText
            size={20}
            numberOfLines={1}
            style={[styles.name, { color: colors.onScene, backgroundColor: colors.sceneInk }]}>
            {name}
          </PixelText>
        </View>
      )}
    </>
  );
}

/** Keeps a figure in front of whatever stands further back. */
function AtDepth({ clips, children }: { clips: Clip[]; children: ReactNode }): ReactElement {
  const changes = clips.filter((clip, index) => clip.depth !== clips[index - 1]?.depth);
  const time = useMoment(
    useScene().clock,
    changes.map(({ from }) => from),
  );
  const { depth } = changes.findLast(({ from }) => from <= time) ?? clips[0]!;
  return <View style={[styles.placed, { zIndex: depth }]}>{children}</View>;
}

interface Props {
  actor: Actor;
  turn: number;
  named: boolean;
}

export const ActorView = memo(function ActorView({ actor, turn, named }: Props): ReactNode {
  const [from, to] = useStretch(useScene().clock, turn);
  const clips = useMemo(() => clipsDuring(actor, [from, to]), [actor, from, to]);
  if (clips.length === 0) return null;
  return (
    <AtDepth clips={clips}>
      <Track keys={pathOf(clips)}>
        {showingsOf(actor.role, clips).map(({ key, spans, ...showing }) => (
          <Track key={key} keys={shownDuring(spans.map(overlapping))}>
            <Pose role={actor.role} {...showing} />
          </Track>
        ))}
        {named && <NameTag role={actor.role} />}
      </Track>
    </AtDepth>
  );
});

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  tag: { left: -TAG_WIDTH / 2, width: TAG_WIDTH, alignItems: 'center', pointerEvents: 'none' },
  name: { paddingHorizontal: 6, paddingVertical: 2 },
});

import type { ReactElement } from 'react';
import type { Motif } from '@core/story/vocabulary';
import { drawEmblem } from '@/world/motifs/emblem';
import type { Pixels } from '@/world/pixels/Pixels';
import { Picture } from '@/world/render/Picture';
import { nearestScale } from '@/world/render/scale';

const drawn: Partial<Record<Motif, Pixels>> = {};
const emblemOf = (motif: Motif): Pixels => (drawn[motif] ??= drawEmblem(motif));

export function Emblem({ motif, points = 2 }: { motif: Motif; points?: number }): ReactElement {
  return <Picture pixels={emblemOf(motif)} scale={nearestScale(points)} />;
}

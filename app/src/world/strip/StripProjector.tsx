import { useMemo, type ReactElement } from 'react';
import { Projector } from '../render/Projector';
import { stripFilm, type Stroll } from './stripFilm';

/** A phone can hold all of the strip's few pictures, and so leave JavaScript asleep for long. */
const TAKE_MS = 10_000;

export function StripProjector({ stroll }: { stroll: Stroll }): ReactElement {
  const film = useMemo(() => stripFilm(stroll), [stroll]);
  return <Projector film={film} takeMs={TAKE_MS} />;
}

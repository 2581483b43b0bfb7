// A page that shows one walk through either half of the renderer, and knows what each should show.
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { STARTING_LOOK } from '@core/looks';
import { planWalk } from '@/world/chapter/planWalk';
import { clockAt } from '@/world/render/clock';
import { paintFrame } from '@/world/render/film';
import { Projector as PhoneProjector } from '@/world/render/Projector.tsx';
import { Projector as BrowserProjector } from '@/world/render/Projector.web.tsx';
import { Scene } from '@/world/render/Scene';
import { stageFilm } from '@/world/stage/stageFilm';
import { fullCompany } from '../../tests/world/fullCompany';

const SIZE = { width: 130, height: 190 };
const company = fullCompany();
const signpost = { kind: 'text', memories: [{ id: 'a', date: '2023-02-03' }] };
const walk = planWalk({
  avatar: { id: 'avatar', name: null, species: 'human', look: STARTING_LOOK, hat: 'beanie' },
  halts: [
    { day: '2023-02-03', company, signpost, stayMs: 1000 },
    { day: '2023-03-03', company, activity: 'tag', stayMs: 0 },
  ],
  width: SIZE.width,
  startX: 230,
  ending: 'walkOn',
});
const root = createRoot(document.body.appendChild(document.createElement('div')));
let [film, clock, showings] = [undefined, undefined, 0];

Object.assign(window, {
  stops: walk.stops.map(({ from, stillAt }) => ({ from, stillAt })),
  show({ half, place, light, time, running, waiting }) {
    const Projector = half === 'phone' ? PhoneProjector : BrowserProjector;
    const sky = { light, progress: 0.5, moonPhase: 0.4 };
    film = stageFilm({ walk, place, year: 2023, hemisphere: 'north', sky, ...SIZE });
    clock = clockAt(time, running);
    flushSync(() =>
      root.render(
        <Scene key={showings++} testID="scene" {...SIZE} scale={2} clock={clock}>
          <Projector film={film} waiting={waiting} />
        </Scene>,
      ),
    );
  },
  expected: (time) => [...paintFrame(film(time), SIZE.width, SIZE.height).cells],
});

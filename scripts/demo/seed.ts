// Puts the sample life on a server, as a phone's backup would.
import { signedInSchema } from '@core/api/account';
import { cloudKeyOf } from '@core/api/backup';
import { castIn, isPet } from '@core/chapters';
import { localDay, yearOf } from '@core/days';
import { placeIn } from '@core/homes';
import type { Look } from '@core/looks';
import { drawPerson } from '@/world/figures/drawPerson';
import type { Pixels } from '@/world/pixels/Pixels';
import { PLACE_ART } from '@/world/places/catalogue';
import { drawLayers } from '@/world/places/paintLayer';
import { STAGE } from '@/world/places/place';
import { drawSky } from '@/world/sky/planSky';
import { encodePng } from '../art/sheet';
import { recordsOf, sampleLife, type SampleLife } from './sampleLife';

export const SAMPLE_CONTACT = 'sample@example.com';

function snapshot({ avatar, homes, people }: SampleLife, year: number): Pixels {
  const { stage, previewX } = PLACE_ART[placeIn(homes, year)];
  const sky = drawSky({ light: 'day', progress: 0.6, moonPhase: 0 }, STAGE.width, STAGE.height);
  const picture = drawLayers(sky, stage, false, previewX);
  const company = castIn(people, year)
    .filter((person) => !isPet(person))
    .map(({ look }) => look as Look);
  [avatar.look, ...company.slice(0, 2)].forEach((look, at) =>
    picture.draw(28 + at * 21, 72, drawPerson(look, 'none', 'smile', 0)),
  );
  return picture.crop(0, 22, STAGE.width, STAGE.height - 22);
}

export async function seedSampleLife(url: string, nextCode: () => Promise<string>): Promise<void> {
  let token = '';
  async function send(method: string, path: string, body: object): Promise<Response> {
    const isFile = body instanceof Uint8Array;
    const response = await fetch(url + path, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': isFile ? 'application/octet-stream' : 'application/json',
      },
      body: isFile ? new Uint8Array(body) : JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`);
    return response;
  }

  const code = nextCode();
  await send('POST', '/auth/request', { contact: SAMPLE_CONTACT });
  const signedIn = await send('POST', '/auth/verify', {
    contact: SAMPLE_CONTACT,
    code: await code,
  });
  ({ token } = signedInSchema.parse(await signedIn.json()));
  await send('PATCH', '/account', { displayName: 'Sample life' });

  const life = sampleLife(localDay(new Date()));
  const changes = recordsOf(life).map((record) => ({ record, baseRev: 0, changeId: 'sample' }));
  await send('PUT', '/backup/memories', { changes });
  for (const { date, mediaRefs } of life.memories) {
    for (const ref of mediaRefs)
      await send(
        'PUT',
        `/backup/media/${cloudKeyOf(ref)}`,
        encodePng(snapshot(life, yearOf(date)), 6),
      );
  }
}

// Puts the sample life on a server, as a phone's backup would.
import { signedInSchema } from '@core/api/account';
import { cloudKeyOf } from '@core/api/backup';
import { localDay } from '@core/days';
import { recordsOf, sampleLife } from './sampleLife';
import { sampleFile } from './sampleMedia';

export const SAMPLE_CONTACT = 'sample@example.com';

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
  for (const memory of life.memories) {
    for (const ref of memory.mediaRefs) {
      await send('PUT', `/backup/media/${cloudKeyOf(ref)}`, sampleFile(life, memory, ref));
    }
  }
}

// A browser has no keychain, so secrets are kept like any other file of this origin.
import { openFolder } from './files';

export const secrets = {
  get: async (key: string): Promise<string | null> =>
    (await openFolder('secrets').read(key))?.text ?? null,
  set: async (key: string, value: string): Promise<void> =>
    void (await openFolder('secrets').write(key, value)),
  remove: (key: string): Promise<void> => openFolder('secrets').remove(key),
};

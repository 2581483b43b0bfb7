import { buildMemory } from '@core/memories';

const fileSystem = require('../../fakes/fileSystem');
const asyncStorage = require('@react-native-async-storage/async-storage');
export const { disk } = fileSystem;
export const forgetIndex = () => asyncStorage.clear();

/** Opens the journal as a new process or tab would: the same storage, and nothing in memory. */
export function launch(platform = 'phone', id = 'account') {
  let Journal;
  jest.isolateModules(() => {
    jest.doMock('expo-file-system', () => fileSystem);
    jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage);
    jest.doMock('@/platform/storage/files', () =>
      jest.requireActual(
        platform === 'phone' ? '@/platform/storage/files' : '@/platform/storage/files.web',
      ),
    );
    ({ Journal } = require('@/journal/Journal'));
  });
  return Journal.open(id);
}

export const memoryOn = (date, name, fields = {}) =>
  buildMemory(
    {
      id: `${date.slice(0, 7)}-${name}`,
      kind: 'text',
      date,
      createdOn: date,
      body: name,
      ...fields,
    },
    new Date(`${date}T12:00:00Z`),
  );

export const bodiesIn = async (journal, period = '') =>
  (await journal.memoriesIn(period)).map(({ body }) => body);

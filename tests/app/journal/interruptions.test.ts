import { between, pickOne, seededRandom } from '@core/random';
import { Journal } from '@/journal/Journal';
import { saveIndex } from '@/journal/savedIndex';
import { disk, forgetIndex, memoryOn } from './launch';

// A relaunch has to list the disk afresh, which is all that a new process changes for `files`.
const mockFiles = { current: null };
jest.mock('@/platform/storage/files', () => ({
  openFolder: (path) => mockFiles.current.openFolder(path),
}));
const fileSystem = require('../../fakes/fileSystem');
function relaunch() {
  jest.isolateModules(() => {
    jest.doMock('expo-file-system', () => fileSystem);
    mockFiles.current = jest.requireActual('@/platform/storage/files');
  });
  return Journal.open('account');
}

const RUNS = 1200;
const DATES = ['2023-12-31', '2024-01-01', '2024-01-15'];

/** A kill stops every later step. A full disk stops only writes. */
function failFrom(step, fault) {
  let steps = 0;
  disk.beforeStep = (kind) => {
    if (steps++ >= step && (fault === 'kill' || kind === 'write')) throw new Error(fault);
  };
}

function damageOneFile(random) {
  const uris = [...disk.files.keys()].filter((uri) => /records\/.*jsonl$/.test(uri));
  if (uris.length === 0) return;
  const uri = pickOne(random, uris);
  const bytes = disk.files.get(uri);
  const header = Buffer.from(bytes).fill('#', 0, between(random, 1, 9));
  disk.files.set(uri, random() < 0.5 ? header : Buffer.concat([bytes, Buffer.from('\0\0{"half')]));
}

test(`no saved memory is lost over ${RUNS} seeded runs of kills, full disks, damage and lost indexes`, async () => {
  let interrupted = 0;
  for (let seed = 0; seed < RUNS; seed++) {
    const random = seededRandom(seed);
    disk.reset();
    await forgetIndex();
    /** What each memory may read as: the last saved text, or one whose save was cut short. */
    const allowed = new Map();
    let journal = await relaunch();

    for (let round = 0; round < 2; round++) {
      failFrom((seed + round * 7) % 24, pickOne(random, ['kill', 'full']));
      for (let write = 0; write < 5; write++) {
        const memory = memoryOn(pickOne(random, DATES), `m${between(random, 0, 2)}`, {
          body: `text ${round}.${write}`,
        });
        const body = random() < 0.2 ? undefined : memory.body;
        try {
          await (body ? journal.put('memory', memory) : journal.remove('memory', memory.id));
          allowed.set(memory.id, [body]);
          if (random() < 0.5) await saveIndex('account', journal.index);
        } catch {
          allowed.set(memory.id, [...(allowed.get(memory.id) ?? [undefined]), body]);
          interrupted++;
          break;
        }
      }
      journal.close();
      disk.beforeStep = () => {};
      if (random() < 0.3) await forgetIndex();
      if (random() < 0.3) damageOneFile(random);
      if (random() < 0.3) failFrom(0, 'full');

      journal = await relaunch();
      const found = new Map((await journal.memoriesIn('')).map(({ id, body }) => [id, body]));
      for (const [id, bodies] of allowed) {
        if (!bodies.includes(found.get(id)))
          throw new Error(`Seed ${seed}: ${id} reads ${found.get(id)}, not ${bodies}`);
        allowed.set(id, [found.get(id)]);
      }
    }
    journal.close();
  }
  expect(interrupted).toBeGreaterThan(1000);
}, 180_000);

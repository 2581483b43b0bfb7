import { checksumOf } from '@core/checksum';
import { overviewOf } from '@core/overview';
import { installBrowserStorage } from '../../fakes/browserStorage';
import { bodiesIn, disk, forgetIndex, launch, memoryOn } from './launch';

/** Answers with a function that makes room again. */
function fillDisk(platform) {
  if (platform === 'phone') {
    disk.beforeStep = (step) => {
      if (step === 'write') throw new Error('ENOSPC');
    };
    return () => (disk.beforeStep = () => {});
  }
  const put = jest.spyOn(IDBObjectStore.prototype, 'put').mockImplementation(() => {
    throw new Error('QuotaExceededError');
  });
  return () => put.mockRestore();
}

describe.each(['phone', 'browser'])('the journal on %s storage', (platform) => {
  const opened = [];
  const open = async (id?) => (opened.push(await launch(platform, id)), opened.at(-1));
  beforeEach(async () => {
    disk.reset();
    installBrowserStorage();
    await forgetIndex();
  });
  afterEach(() => opened.splice(0).forEach((journal) => journal.close()));

  test('has what was saved after a relaunch, in date order', async () => {
    const journal = await open();
    await journal.put('memory', memoryOn('2025-01-01', 'later'));
    await journal.put('memory', memoryOn('2024-12-31', 'earlier'));
    const again = await open();
    expect(await bodiesIn(again)).toEqual(['earlier', 'later']);
    expect(await bodiesIn(again, '2025')).toEqual(['later']);
  });

  test('keeps accounts apart', async () => {
    await (await open('one')).put('memory', memoryOn('2024-03-01', 'mine'));
    expect(await bodiesIn(await open('one2'))).toEqual([]);
  });

  test('finds a memory under its new date once that is edited', async () => {
    const journal = await open();
    await journal.put('memory', memoryOn('2024-03-01', 'moved'));
    await journal.update('memory', '2024-03-moved', (memory) => ({
      ...memory,
      date: '2019-07-04',
    }));
    expect(await bodiesIn(journal, '2024')).toEqual([]);
    expect(await bodiesIn(await open(), '2019-07')).toEqual(['moved']);
  });

  test('leaves a marker without content for a deletion, queued for backup', async () => {
    const journal = await open();
    await journal.put('memory', memoryOn('2024-03-01', 'a', { body: 'a secret' }));
    await journal.remove('memory', '2024-03-a');
    expect((await journal.folder('records').read('month-2024-03')).text).not.toContain('secret');
    expect(await journal.entry('memory', '2024-03-a')).toMatchObject({ value: null });
    expect(overviewOf(journal.index).pending).toBe(1);
  });

  test('deletes on a full disk, and the deletion outlasts a relaunch and reaches its file', async () => {
    const journal = await open();
    for (const name of ['a', 'b', 'c']) await journal.put('memory', memoryOn('2024-03-01', name));
    const makeRoom = fillDisk(platform);
    await expect(journal.put('memory', memoryOn('2024-03-01', 'd'))).rejects.toThrow();
    for (const id of ['2024-03-a', '2024-03-c']) await journal.remove('memory', id);
    expect([await bodiesIn(journal), await bodiesIn(await open())]).toEqual([['b'], ['b']]);
    expect(overviewOf(journal.index).months.get('2024-03').count).toBe(1);

    makeRoom();
    const later = await open();
    await forgetIndex();
    expect((await later.folder('records').read('month-2024-03')).text).not.toContain('"body":"a"');
    expect(await bodiesIn(await open())).toEqual(['b']);
  });

  test('keeps every deletion of one edit that spans files on a full disk', async () => {
    const journal = await open();
    const memories = ['01', '02', '03'].map((month) => memoryOn(`2024-${month}-01`, 'a'));
    for (const memory of memories) await journal.put('memory', memory);
    const makeRoom = fillDisk(platform);
    await journal.editMany(
      memories.map(({ id }) => ({ type: 'memory', id })),
      ({ type, id }, stored) => ({ ...stored.get(id), type, value: null }),
    );
    expect([await bodiesIn(journal), await bodiesIn(await open())]).toEqual([[], []]);
    makeRoom();
  });

  test('loses none of many simultaneous writes', async () => {
    const journal = await open();
    const names = Array.from({ length: 20 }, (_, at) => `m${at + 10}`);
    await Promise.all(names.map((name) => journal.put('memory', memoryOn('2024-03-01', name))));
    expect(await bodiesIn(await open())).toEqual(names);
  });

  test('refuses a record that is not valid, and stores nothing', async () => {
    const journal = await open();
    await expect(
      journal.put('memory', memoryOn('2024-03-01', 'a', { date: '2024-02-30' })),
    ).rejects.toThrow();
    expect(journal.index).toEqual({});
  });

  test('sets a damaged file aside and keeps what is readable in it', async () => {
    const journal = await open();
    for (const name of ['a', 'b', 'c']) await journal.put('memory', memoryOn('2024-03-01', name));
    const records = journal.folder('records');
    const damaged = (await records.read('month-2024-03')).text.replace('"body":"b"', '"bo\0');
    await records.write('month-2024-03', damaged);

    const again = await open();
    expect(await bodiesIn(again)).toEqual(['a', 'c']);
    const [name] = (await again.damaged.list()).keys();
    expect((await again.damaged.read(name)).text).toBe(damaged);
  });

  test('refuses a file of a newer format, and leaves it alone', async () => {
    const records = (await open()).folder('records');
    const newer = `${JSON.stringify({ format: 99, checksum: checksumOf('{}\n', 99) })}\n{}\n`;
    await records.write('month-2024-03', newer);
    opened.splice(0).forEach((journal) => journal.close());
    await expect(open()).rejects.toThrow('Format 99');
    expect((await records.read('month-2024-03')).text).toBe(newer);
  });

  if (platform === 'browser') {
    test('loses nothing with two tabs open, and each sees what the other wrote', async () => {
      const tabs = [await open(), await open()];
      await Promise.all(
        ['a', 'b', 'c', 'd'].map((name, at) =>
          tabs[at % 2].put('memory', memoryOn('2024-03-01', name)),
        ),
      );
      await tabs[0].put('memory', memoryOn('2024-04-01', 'e'));
      while (!tabs[1].index['month-2024-04'])
        await new Promise((resolve) => setTimeout(resolve, 5));
      for (const tab of tabs) expect(await bodiesIn(tab)).toEqual(['a', 'b', 'c', 'd', 'e']);
    });
  }
});

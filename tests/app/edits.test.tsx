import { act, renderHook, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { STARTING_LOOK } from '@core/looks';
import { applied } from '@/avatar/draft';
import { usePersonEditor } from '@/people/usePersonEditor';
import { useJournal } from '@/journal/store';
import { usePlaces } from '@/places/usePlaces';
import { useMessages } from '@/ui/messages';
import { withFreshJournal } from './memories/journal';
import { inScope, scope } from './scope';

withFreshJournal();

const SAM = {
  id: 'sam',
  name: 'Sam',
  kind: 'friend',
  look: STARTING_LOOK,
  startDate: '2020-01-01',
  endDate: null,
  ended: false,
};
const BEACH = { id: 'beach', place: 'beach', startYear: 2010, endYear: 2012 };

const elsewhere = (type, id, fields) =>
  act(() => scope.journal.update(type, id, (stored) => ({ ...stored, id, ...fields })));

async function open(useForm) {
  const form = await renderHook(useForm, inScope);
  await waitFor(() => expect((form.result.current.edit ?? form.result.current).isReady).toBe(true));
  return form;
}
const editSam = () =>
  open(() =>
    usePersonEditor(
      'sam',
      useJournal((state) => state.people[0]),
    ),
  );

/** Runs a Save as if the app were killed between the write and the erasing of the draft. */
async function outliving(name, { unmount }, save) {
  const draft = await scope.drafts.read(name, z.any());
  await act(save);
  await unmount();
  await scope.drafts.store(name, z.any(), draft);
}

test('the draft of a move that outlives its Save shows the home that the move made', async () => {
  await elsewhere('homes', 'homes', { currentPlace: 'forest', residences: [] });
  const first = await open(usePlaces);
  await act(() => first.result.current.edit.change({ currentPlace: 'city' }));
  await outliving('places', first, () => {
    const saving = first.result.current.save();
    useMessages.getState().questions[0].settle('moved');
    return saving;
  });
  const [moved] = await scope.journal.all('homes');

  const { result } = await open(usePlaces);
  expect(result.current.edit).toMatchObject({
    isRestored: false,
    form: { homes: [{ place: 'city' }] },
  });
  await act(() => result.current.save());
  expect(await scope.journal.all('homes')).toEqual([moved]);
});

test('a home that arrives while "Did you move?" is open is kept', async () => {
  await elsewhere('homes', 'homes', { currentPlace: 'forest', residences: [] });
  const { result } = await open(usePlaces);
  await act(() => result.current.edit.change({ currentPlace: 'city' }));
  let saving;
  await act(() => void (saving = result.current.save()));
  await elsewhere('homes', 'homes', { residences: [BEACH] });
  await act(() => (useMessages.getState().questions[0].settle('correcting'), saving));
  expect(await scope.journal.all('homes')).toEqual([
    { id: 'homes', currentPlace: 'city', residences: [BEACH] },
  ]);
});

test('an open form shows another device’s edit, and saves both', async () => {
  await elsewhere('person', 'sam', SAM);
  const { result } = await editSam();
  await act(() => result.current.change({ start: '2018' }));
  const theirs = { name: 'Samira', birthYear: 1990, leftOut: true };
  await elsewhere('person', 'sam', theirs);
  await waitFor(() => expect(result.current.form).toMatchObject({ name: 'Samira', start: '2018' }));
  await act(() => result.current.save());
  expect(await scope.journal.all('person')).toEqual([
    { ...SAM, ...theirs, startDate: '2018-01-01' },
  ]);
});

test('the draft of someone new that outlives its Save does not become the next person', async () => {
  const useNew = () => usePersonEditor('new', undefined);
  const first = await open(useNew);
  await act(() => first.result.current.change({ name: 'Sam' }));
  await outliving('person-new', first, () => first.result.current.save());

  const { result } = await open(useNew);
  await waitFor(() => expect(result.current.form.name).toBe(''));
  await act(() => result.current.change({ name: 'Priya' }));
  await act(() => result.current.save());
  expect(await scope.journal.all('person')).toMatchObject([{ name: 'Sam' }, { name: 'Priya' }]);
});

test('a draft from before drafts kept their base opens whole, and as unsaved', async () => {
  await elsewhere('homes', 'homes', { currentPlace: 'forest', residences: [] });
  const homes = [{ id: 'beach', place: 'beach', start: '2010', end: '20' }];
  await scope.drafts.store('places', z.any(), { currentPlace: 'city', homes });
  const { result } = await open(usePlaces);
  expect(result.current.edit).toMatchObject({
    isRestored: true,
    form: { currentPlace: 'city', homes },
  });
});

test('new hair keeps the skin, hat and headline that were set elsewhere meanwhile', () => {
  const base = { id: 'avatar', look: STARTING_LOOK, hatsByYear: {} };
  const theirs = {
    ...base,
    look: { ...base.look, skin: 'olive' },
    hatsByYear: { 2020: 'cap' },
    headlinesByYear: { 2020: 'Indoors' },
  };
  const edited = { ...base, look: { ...base.look, hair: 'bob' } };
  expect(applied({ base, edited }, theirs)).toEqual({
    ...theirs,
    look: { ...theirs.look, hair: 'bob' },
  });
});

import { STARTING_LOOK } from '@core/looks';
import { buildMemory } from '@core/memories';
import { newNameIn } from '@core/newNames';

function nameIn(bodies, people = [], offered = []) {
  const memories = bodies.map((body, at) => {
    const date = `2026-03-1${at}`;
    return buildMemory(
      { id: `2026-03-${at}`, kind: 'text', date, createdOn: date, body },
      new Date(),
    );
  });
  const search = newNameIn(memories, people, offered);
  for (let step = search.next(); ; step = search.next()) if (step.done) return step.value?.name;
}

const SAM = ['Sam, obviously.', 'Walked home with Sam.', "Borrowed Sam's bike."];

test.each([
  [SAM, 'Sam'],
  [SAM.slice(1), undefined],
  [['Mum rang.', 'Saw Mum.', 'Mum and I baked.'], 'Mum'],
  [['Kaffee mit Jürgen.', 'Jürgen lacht.', 'Kino mit Jürgen.'], 'Jürgen'],
  [
    ['Rain in Leeds.', 'In love with Leeds.', 'Back to Leeds.', 'Leeds again, in Leeds.'],
    undefined,
  ],
  [['Done with Monday.', 'Monday came.', 'Monday again.'], undefined],
  [['Rain came.', 'Rain again.', 'Rain, more rain.'], undefined],
  [['She said so.', 'She came.', 'She laughed.'], undefined],
])('%j offers %s', (bodies, name) => {
  expect(nameIn(bodies)).toBe(name);
});

test('nobody is offered twice, or under another of their names', () => {
  const samira = {
    id: 's',
    name: 'Samira',
    otherNames: ['Sam'],
    kind: 'friend',
    look: STARTING_LOOK,
  };
  expect(nameIn(SAM, [], ['Sam'])).toBeUndefined();
  expect(nameIn(SAM, [samira])).toBeUndefined();
});

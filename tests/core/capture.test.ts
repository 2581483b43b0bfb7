import fc from 'fast-check';
import { limitEdit } from '@core/limitEdit';
import { reminderDays } from '@core/reminders';

const characters = (maxLength) =>
  fc.array(fc.constantFrom('a', 'b', ' ', '\n', 'e\u0301', '한', '😀', '😁', '👍🏽', '👨‍👩‍👧', '🇳🇿'), {
    maxLength,
  });

test('an edit keeps what fits of the new text, and everything around it', () => {
  fc.assert(
    fc.property(characters(6), characters(6), characters(20), (head, tail, added) => {
      const before = [...head, ...tail].join('');
      // A letter found nowhere else makes plain where the insertion begins and ends.
      const inserted = ['x', ...added, 'x'];
      const { text } = limitEdit(before, [...head, ...inserted, ...tail].join(''), 12);
      const fitting = inserted.slice(0, 12 - head.length - tail.length);
      expect(text).toBe([...head, ...fitting, ...tail].join(''));
    }),
    { seed: 20 },
  );
});

test('a full text still takes an accent on its last letter, and a replacement', () => {
  expect(limitEdit('cafe', 'cafe\u0301', 4)).toEqual({ text: 'cafe\u0301', caret: null });
  expect(limitEdit('abcd', 'aXYZd', 4)).toEqual({ text: 'aXYd', caret: 3 });
});

describe('reminders', () => {
  const noon = new Date(2031, 2, 4, 12);

  test('run for thirty days from the next one due', () => {
    const days = reminderDays(noon, '19:00', () => false);
    expect([days.length, days[0], days.at(-1)]).toEqual([30, '2031-03-04', '2031-04-02']);
    expect(reminderDays(noon, '12:00', () => false)[0]).toBe('2031-03-05');
  });

  test('skip a day that is captured', () => {
    expect(reminderDays(noon, '19:00', (day) => day === '2031-03-04')[0]).toBe('2031-03-05');
  });
});

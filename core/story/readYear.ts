import { yearOf } from '../days';
import { compareMemories } from '../memories';
import { mayBeTold } from './mayBeTold';
import { readMemory } from './reading';
import type { StorySources, ToldMemory, YearStory } from './story';
import { parse, textOf } from './words';

export function storyOf({ year, memories, people }: StorySources): YearStory {
  const told = memories
    .filter((memory) => yearOf(memory.date) === year && mayBeTold(memory, people))
    .sort(compareMemories)
    .map((memory): ToldMemory => {
      const reading = readMemory(memory, people);
      const weight =
        (memory.starred ? 100 : 0) + (reading.tone === 'plain' ? 1 : 6) + memory.mediaRefs.length;
      return { ...reading, memory, weight, sentence: parse(textOf(memory))[0]?.text ?? '' };
    });
  const most = Math.min(8, 3 + Math.floor(Math.sqrt(told.length) / 2));
  const picked = new Set([...told].sort((a, b) => b.weight - a.weight).slice(0, most));
  const picks = told.filter((one) => one.memory.starred || picked.has(one));
  return { year, memories: told, threads: [], picks };
}

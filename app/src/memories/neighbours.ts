import { monthOf, type Month } from '@core/days';
import type { Memory } from '@core/records';
import type { Journal } from '@/journal/Journal';

export interface Neighbourhood {
  earlier: Memory | undefined;
  memory: Memory;
  later: Memory | undefined;
}

/** Reads the memory's own month, and the nearest of `months` only if it is at that month's edge. */
export async function readNeighbourhood(
  journal: Journal,
  months: readonly Month[],
  id: string,
): Promise<Neighbourhood | null> {
  const memory = await journal.memory(id);
  if (!memory) return null;
  const own = monthOf(memory.date);
  const memoriesIn = async (month: Month | undefined): Promise<Memory[]> =>
    month ? journal.memoriesIn(month) : [];
  const around = await memoriesIn(own);
  const at = around.findIndex((other) => other.id === id);
  return {
    earlier:
      around[at - 1] ?? (await memoriesIn(months.filter((month) => month < own).at(-1))).at(-1),
    memory,
    later: around[at + 1] ?? (await memoriesIn(months.find((month) => month > own)))[0],
  };
}

/** What is known at once on turning to `id`, before its other neighbour has been read. */
export function turnedTo(
  { earlier, memory, later }: Neighbourhood,
  id: string,
): Neighbourhood | undefined {
  if (id === later?.id) return { earlier: memory, memory: later, later: undefined };
  if (id === earlier?.id) return { earlier: undefined, memory: earlier, later: memory };
  return undefined;
}

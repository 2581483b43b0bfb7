import { create } from 'zustand';

/** How many quiet jobs, such as a backup, are under way. Every app bar shows a line meanwhile. */
export const useActivity = create<number>(() => 0);

export const countActivity = (jobs: number): void => useActivity.setState((count) => count + jobs);

export async function showingActivity<T>(work: () => Promise<T>): Promise<T> {
  countActivity(1);
  try {
    return await work();
  } finally {
    countActivity(-1);
  }
}

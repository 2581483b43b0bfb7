import { create } from 'zustand';

/** How many quiet jobs, such as a backup, are under way. Every app bar shows a line meanwhile. */
export const useActivity = create<number>(() => 0);

export async function showingActivity<T>(work: () => Promise<T>): Promise<T> {
  useActivity.setState((count) => count + 1);
  try {
    return await work();
  } finally {
    useActivity.setState((count) => count - 1);
  }
}

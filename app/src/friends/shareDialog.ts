import { create } from 'zustand';

export const useShareDialog = create<{ memoryId: string | null }>(() => ({ memoryId: null }));

/** The dialog appears once that memory's `ShareAction` is on screen. */
export const openShareDialog = (memoryId: string): void => useShareDialog.setState({ memoryId });

export const closeShareDialog = (): void => useShareDialog.setState({ memoryId: null });

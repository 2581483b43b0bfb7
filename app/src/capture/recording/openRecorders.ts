import { create } from 'zustand';

/** How many screens may want the microphone at any moment. */
export const useOpenRecorders = create<number>(() => 0);

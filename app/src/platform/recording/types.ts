import type { Ref } from 'react';

/** A recording in the cache, which the system may purge. */
export interface Take {
  uri: string;
  mimeType: string;
  /** Null where nothing was recognised while it ran. */
  words: string | null;
}

export interface Recording {
  stop(): void;
  /** Also resolves when the system ends it, as a phone call does. */
  finished: Promise<Take>;
}

/** Called now and then with what there is so far, where the platform can hand that over. */
export type OnSoFar = (take: Take) => void;

export interface VoiceListeners {
  /** From 0 for silence to 1. */
  onLevel(level: number): void;
  onWords(words: string): void;
  onSoFar: OnSoFar;
}

export type Facing = 'front' | 'back';

export interface CameraHandle {
  record(maxSeconds: number, onSoFar: OnSoFar): Recording;
}

export interface CameraProps {
  ref: Ref<CameraHandle>;
  facing: Facing;
  onReady(): void;
  onError(error: unknown): void;
}

/** Speech recognition that never leaves the device. */
export interface Transcriber {
  /** What is said in an audio or video file. Empty where nothing is. */
  transcribe(uri: string, signal: AbortSignal): Promise<string>;
}

export const levelOfDecibels = (decibels: number): number =>
  Math.min(1, Math.max(0, 1 + decibels / 60));

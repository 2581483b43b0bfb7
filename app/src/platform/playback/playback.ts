// One sound at a time, whichever player makes it.
let stopCurrent: (() => void) | null = null;

/** Silences whatever is playing, such as before the microphone is opened. */
export function stopPlayback(): void {
  stopCurrent?.();
  stopCurrent = null;
}

/** Stops the last player. Call the returned function once this one is silent or gone. */
export function claimPlayback(stop: () => void): () => void {
  stopPlayback();
  stopCurrent = stop;
  return () => {
    if (stopCurrent === stop) stopCurrent = null;
  };
}

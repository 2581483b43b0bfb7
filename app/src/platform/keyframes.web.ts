export const forgetsStyleAfterAnimation = (): boolean => false;

/**
 * React listens for every kind of event, and one listener for this kind wakes the main thread each
 * time that any sprite loops. Call it before the app mounts.
 */
export function ignoreLoopEvents(): void {
  const listen = HTMLElement.prototype.addEventListener;
  HTMLElement.prototype.addEventListener = function (
    this: HTMLElement,
    ...listener: Parameters<typeof listen>
  ): void {
    if (listener[0] !== 'animationiteration') listen.apply(this, listener);
  };
}

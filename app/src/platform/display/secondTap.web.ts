const DOUBLE_TAP_MS = 500;

/** A browser changes screens at once, so a double tap would end on whatever lies beneath. */
export function ignoreSecondTap(): void {
  addEventListener('click', (click) => click.detail > 1 && click.stopPropagation(), {
    capture: true,
    signal: AbortSignal.timeout(DOUBLE_TAP_MS),
  });
}

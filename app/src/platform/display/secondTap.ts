/** On a phone the screen that slides away still takes the second half of a double tap. */
export function ignoreSecondTap(): void {}

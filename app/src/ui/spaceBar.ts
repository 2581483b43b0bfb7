interface KeyEvent {
  key: string;
  preventDefault: () => void;
}

/** Props for a checkbox or radio: a browser presses only buttons with the space bar. Phones ignore them. */
export function onSpaceBar(press: () => void): object {
  return {
    onKeyDown(event: KeyEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}

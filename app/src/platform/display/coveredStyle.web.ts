/** Keeps a view's layout and scroll position, while it is not painted or reached by Tab. */
export const coveredStyle = { visibility: 'hidden' };

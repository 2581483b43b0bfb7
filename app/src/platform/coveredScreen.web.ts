/** A covered screen keeps its layout and scroll position, but is not painted or reached by Tab. */
export const coveredScreenProps = { style: { flex: 1, visibility: 'hidden' } };

import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { buildTheme, useJournalTheme, type JournalTheme } from './theme';

const MOST_GROWTH = 1.3;

/** Text in a bar grows only a little, as in the system's own bars, so that the content keeps its room. */
export function useBarTheme(): JournalTheme {
  const { dark, textScale } = useJournalTheme();
  return useMemo(() => buildTheme(dark, textScale, MOST_GROWTH), [dark, textScale]);
}

export function InBar({ children }: { children: ReactNode }): ReactElement {
  return <ThemeProvider theme={useBarTheme()}>{children}</ThemeProvider>;
}

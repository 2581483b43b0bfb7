import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { buildTheme, useAppTheme, type AppTheme } from './theme';

const MOST_GROWTH = 1.3;

/** Text in a bar grows only a little, as in the system's own bars, so that the content keeps its room. */
export function useBarTheme(): AppTheme {
  const { dark, textScale } = useAppTheme();
  return useMemo(() => buildTheme(dark, textScale, MOST_GROWTH), [dark, textScale]);
}

export function InBar({ children }: { children: ReactNode }): ReactElement {
  return <ThemeProvider theme={useBarTheme()}>{children}</ThemeProvider>;
}

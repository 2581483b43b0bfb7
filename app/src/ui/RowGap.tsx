import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * A list's separator. Never space a FlatList with `gap`: when its window's edge falls between two
 * rows, it finds no row there, and goes on to draw every one to the end of the list.
 */
export function RowGap(): ReactElement {
  return <View style={styles.gap} />;
}

const SPACE = 14;

/** The same space under a list's header. */
export const UNDER_HEADER = { marginBottom: SPACE };

const styles = StyleSheet.create({ gap: { height: SPACE } });

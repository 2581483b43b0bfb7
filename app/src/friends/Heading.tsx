import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '@/ui/OptionRow';

/** A section heading in a list that has its own margins. */
export function Heading({ children }: { children: string }): ReactElement {
  return (
    <View style={styles.flush}>
      <SectionHeading>{children}</SectionHeading>
    </View>
  );
}

const styles = StyleSheet.create({
  flush: { marginHorizontal: -16, marginTop: -16, marginBottom: -8 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { t } from '@/strings';
import { Hint } from '@/ui/Hint';

export interface Count {
  done: number;
  total: number;
}

/** Never indeterminate: in a browser, Paper keeps that animation running after the bar is gone. */
export function CountedProgress({
  label,
  count,
}: {
  label: string;
  count: Count | null;
}): ReactElement {
  return (
    <View style={styles.progress}>
      <View style={styles.bar}>
        <ProgressBar aria-label={label} progress={count ? count.done / count.total : 0} />
      </View>
      <Hint style={styles.count}>{count ? t('backup.counted', { ...count }) : ' '}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', gap: 8 },
  // In a browser, Paper's bar takes all the height that it is given.
  bar: { height: 4 },
  count: { textAlign: 'center' },
});

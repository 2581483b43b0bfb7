import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/strings';
import { useJournalTheme } from '@/ui/theme';

/** With more parts than this, the notches between them would leave no bar. */
const MOST_NOTCHES = 24;

interface Props {
  /** How many of the `count` parts are behind, with a fraction for the present one. */
  done: number;
  count: number;
  label: string;
}

export function Progress({ done, count, label }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const share = (parts: number): `${number}%` => `${(100 * parts) / count}%`;
  const notches = count > MOST_NOTCHES ? [] : Array.from({ length: count - 1 }, (_, at) => at + 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('play.progress')}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={Math.ceil(done)}
      aria-valuetext={label}
      style={[styles.bar, { backgroundColor: colors.outline, borderColor: colors.sceneInk }]}>
      <View style={{ flex: 1, width: share(done), backgroundColor: colors.onScene }} />
      {notches.map((at) => (
        <View
          key={at}
          style={[styles.notch, { left: share(at), backgroundColor: colors.sceneInk }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, marginHorizontal: 12, borderWidth: 1 },
  notch: { position: 'absolute', top: 0, bottom: 0, width: 2 },
});

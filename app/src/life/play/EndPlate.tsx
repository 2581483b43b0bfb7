import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isCaptured } from '@core/streaks';
import { useJournal } from '@/journal/store';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { goBack, replaceWith } from '@/ui/navigation';
import { useJournalTheme } from '@/ui/theme';
import { Plate } from './Plate';

interface Props extends ComponentProps<typeof Plate> {
  /** The main action. Without one it is to capture today, if that is still to do. */
  next?: { icon: string; label: string; onPress: () => void };
  onReplay: () => void;
}

export function EndPlate({ next, onReplay, children, ...plate }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const today = useToday();
  const isDone = useJournal(({ overview }) => isCaptured(overview, today));
  const { icon, label, onPress } =
    next ??
    (isDone
      ? { icon: 'check', label: t('play.done'), onPress: goBack }
      : { icon: 'plus', label: t('play.addToday'), onPress: () => replaceWith('Daily') });
  return (
    <Plate {...plate}>
      {children}
      <View style={styles.actions}>
        <Button mode="contained" icon={icon} onPress={onPress}>
          {label}
        </Button>
        <Button icon="replay" textColor={colors.onScene} onPress={onReplay}>
          {t('play.again')}
        </Button>
      </View>
    </Plate>
  );
}

const styles = StyleSheet.create({ actions: { alignItems: 'center', gap: 4, marginTop: 8 } });

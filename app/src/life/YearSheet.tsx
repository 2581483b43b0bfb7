import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { goTo, goToLife } from '@/ui/navigation';
import { OptionRow } from '@/ui/OptionRow';
import { Sheet } from '@/ui/Sheet';

interface Props {
  year: number;
  /** Absent for a year with no memory. */
  onList?: () => void;
  onDismiss: () => void;
}

/** Everything else that can be done with a year. */
export function YearSheet({ year, onList, onDismiss }: Props): ReactElement {
  const leaving = (go: () => void) => (): void => {
    onDismiss();
    go();
  };
  return (
    <Sheet
      title={String(year)}
      onDismiss={onDismiss}
      actions={<Button onPress={onDismiss}>{t('common.close')}</Button>}>
      <View style={styles.rows}>
        <OptionRow
          title={t('life.playYear')}
          icon="play"
          onPress={leaving(() => goTo('PlayList', { year }))}
        />
        <OptionRow
          title={t('life.saveYear')}
          icon="image-outline"
          onPress={leaving(() => goTo('Keepsake', { year }))}
        />
        <OptionRow
          title={t('life.recap')}
          icon="text-long"
          onPress={leaving(() => goTo('Recap', { year }))}
        />
        {onList && (
          <>
            <OptionRow
              title={t('life.listMemories')}
              icon="format-list-bulleted"
              onPress={onList}
            />
            <OptionRow
              title={t('life.chatWith', { year })}
              icon="chat-outline"
              onPress={leaving(() => goToLife('chat', year))}
            />
          </>
        )}
      </View>
    </Sheet>
  );
}

/** The rows bring their own padding. */
const styles = StyleSheet.create({ rows: { marginHorizontal: -16 } });

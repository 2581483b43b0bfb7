import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useScope, useScoped } from '@/journal/scope';
import { t } from '@/strings';
import { OptionRow } from '@/ui/OptionRow';
import { exportJournal } from './exportJournal';
import { importJournal } from './importJournal';
import { transfersOf, type Direction } from './runTransfer';

export function TransferRows(): ReactElement {
  const scope = useScope();
  const transfers = useScoped(transfersOf);
  const describe = (direction: Direction): string => {
    const state = transfers[direction];
    if (typeof state === 'number') return t(`transfer.${direction}Progress`, { percent: state });
    return state ?? t(`transfer.${direction}Hint`);
  };
  return (
    <View aria-live="polite">
      <OptionRow
        title={t('transfer.export')}
        description={describe('export')}
        icon="export-variant"
        onPress={() => exportJournal(scope)}
      />
      <OptionRow
        title={t('transfer.import')}
        description={describe('import')}
        icon="import"
        onPress={() => importJournal(scope)}
      />
    </View>
  );
}

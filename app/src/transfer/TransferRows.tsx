import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useScope, useScoped } from '@/journal/scope';
import { KeepAwake } from '@/platform/display/keepAwake';
import { t } from '@/strings';
import { confirm } from '@/ui/messages';
import { OptionRow } from '@/ui/OptionRow';
import { exportJournal } from './exportJournal';
import { importJournal } from './importJournal';
import { stopTransfer, transfersOf, type Direction } from './runTransfer';

const ROWS = {
  export: { icon: 'export-variant', begin: exportJournal },
  import: { icon: 'import', begin: importJournal },
} as const;

function TransferRow({ direction }: { direction: Direction }): ReactElement {
  const scope = useScope();
  const state = useScoped(transfersOf, (transfers) => transfers[direction]);
  const isRunning = typeof state === 'number';
  const { icon, begin } = ROWS[direction];
  async function offerToStop(): Promise<void> {
    const question = { title: t(`transfer.${direction}StopQuestion`), action: t('transfer.stop') };
    if (await confirm(question)) stopTransfer(scope, direction);
  }
  return (
    <>
      <OptionRow
        title={t(`transfer.${direction}`)}
        description={
          isRunning
            ? t(`transfer.${direction}Progress`, { percent: state })
            : (state ?? t(`transfer.${direction}Hint`))
        }
        icon={icon}
        onPress={() => (isRunning ? offerToStop() : begin(scope))}
      />
      {isRunning && <KeepAwake />}
    </>
  );
}

export function TransferRows(): ReactElement {
  return (
    <View aria-live="polite">
      <TransferRow direction="export" />
      <TransferRow direction="import" />
    </View>
  );
}

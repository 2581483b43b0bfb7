import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { isSealed } from '@core/memories';
import type { Memory } from '@core/records';
import { whatGoesWith } from '@/chat/whatGoesWith';
import { ShareAction } from '@/friends/ShareAction';
import { deleteMemory } from '@/journal/deleteMemory';
import { useScope } from '@/journal/scope';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IconAction } from '@/ui/IconAction';
import { confirm, notify, notifyError } from '@/ui/messages';
import { goBack, goTo, type Routes, type ScreenProps } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';
import { discardEditOf } from './editorDrafts';
import { Pager } from './Pager';
import { useNeighbourhood } from './useNeighbourhood';

function confirmDeletion(memory: Memory, goingWithIt: string | null): Promise<boolean> {
  const message = t(isSealed(memory) ? 'memories.delete.sealedMessage' : 'memories.delete.message');
  return confirm({
    title: t(memory.capsule ? 'memories.delete.capsuleTitle' : 'memories.delete.title'),
    message: goingWithIt ? `${message}\n\n${goingWithIt}` : message,
    action: t('common.delete'),
    destructive: true,
  });
}

export function MemoryScreen({ route }: ScreenProps<'Memory'>): ReactElement {
  const scope = useScope();
  const navigation = useNavigation<NavigationProp<Routes, 'Memory'>>();
  const pages = useNeighbourhood(route.params.id);
  const [deleted, setDeleted] = useState(false);
  const show = (id: string): void => navigation.setParams({ id });
  const turnTo = (page: Memory | undefined): void => page && show(page.id);
  const deletion = useAction(async (memory: Memory) => {
    if (!(await confirmDeletion(memory, await whatGoesWith(scope.journal, memory.id)))) return;
    try {
      await deleteMemory(scope.journal, memory.id);
      await discardEditOf(scope, memory.id);
    } catch (error) {
      return notifyError(error);
    }
    setDeleted(true);
    goBack();
    notify(t('memories.delete.done'));
  });

  if (!pages) {
    const gone = pages === null && !deletion.busy && !deleted;
    return (
      <Screen title={t('memories.memory')}>
        {gone && <EmptyState title={t('memories.goneTitle')} message={t('memories.goneMessage')} />}
      </Screen>
    );
  }
  const { earlier, memory, later } = pages;
  return (
    <Screen
      title={t(memory.capsule ? 'common.capsule' : 'memories.memory')}
      actions={
        <View style={styles.actions}>
          {!memory.capsule && (
            <>
              <ShareAction memoryId={memory.id} />
              <IconAction
                icon="pencil-outline"
                label={t('common.edit')}
                onPress={() => goTo('Write', { id: memory.id })}
              />
            </>
          )}
          <IconAction
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={() => void deletion.run(memory)}
          />
        </View>
      }>
      <View style={styles.turns}>
        <Button icon="chevron-left" disabled={!earlier} onPress={() => turnTo(earlier)}>
          {t('memories.earlier')}
        </Button>
        <Button
          icon="chevron-right"
          disabled={!later}
          contentStyle={styles.iconLast}
          onPress={() => turnTo(later)}>
          {t('memories.later')}
        </Button>
      </View>
      <Pager pages={pages} onTurn={show} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  turns: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 8 },
  iconLast: { flexDirection: 'row-reverse' },
});

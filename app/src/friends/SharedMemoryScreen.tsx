import type { ReactElement } from 'react';
import { useScope } from '@/journal/scope';
import { SongPlayer } from '@/songs/SongPlayer';
import { t } from '@/strings';
import { EmptyState } from '@/ui/EmptyState';
import { Hint } from '@/ui/Hint';
import { IconAction } from '@/ui/IconAction';
import { MemoryContent } from '@/ui/media/MemoryContent';
import { goBack, type ScreenProps } from '@/ui/navigation';
import { OfflineNotice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { confirmEnding } from './confirmEnding';
import { filesOf, locateReceived } from './sync/received';
import { useCopy, useFreshNews, useSharing } from './useSharing';
import { nameOf } from './wording';

function Copy({ id }: { id: string }): ReactElement | null {
  const scope = useScope();
  const copy = useCopy(id);
  if (copy === undefined) return null;
  if (copy === null) {
    return (
      <>
        <OfflineNotice />
        <Hint>{t('friends.arriving')}</Hint>
      </>
    );
  }
  return (
    <MemoryContent
      memory={copy}
      media={filesOf(id, copy)}
      locate={(file) => locateReceived(scope, id, file)}>
      {copy.songId && <SongPlayer songId={copy.songId} />}
    </MemoryContent>
  );
}

export function SharedMemoryScreen({ route }: ScreenProps<'SharedMemory'>): ReactElement {
  const scope = useScope();
  useFreshNews();
  const { id } = route.params;
  const { inbox, friends } = useSharing();
  const share = inbox.find((other) => other.id === id && other.state === 'accepted');
  const sender = friends.find(({ userId }) => userId === share?.fromUserId);
  if (!sender) {
    return (
      <Screen title={t('friends.sharedMemory')}>
        <EmptyState title={t('friends.gone.title')} message={t('friends.gone.message')} />
      </Screen>
    );
  }
  const name = nameOf(sender);
  const discard = async (): Promise<void> => {
    if (await confirmEnding(scope, 'discard', id, name)) goBack();
  };
  return (
    <Screen
      scroll
      title={t('friends.sharedMemory')}
      actions={
        <IconAction
          icon="trash-can-outline"
          label={t('friends.discard.action')}
          onPress={discard}
        />
      }>
      <Hint>{t('friends.from', { name })}</Hint>
      <Copy id={id} />
    </Screen>
  );
}

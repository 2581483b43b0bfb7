import type { ReactElement } from 'react';
import {
  useIsFocused,
  useNavigation,
  useRoute,
  type NavigationProp,
} from '@react-navigation/native';
import type { Friend } from '@core/api/sharing';
import { useScope } from '@/journal/scope';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { Hint } from '@/ui/Hint';
import { IconAction } from '@/ui/IconAction';
import { useMessages } from '@/ui/messages';
import { goTo, type Routes, type ScreenProps } from '@/ui/navigation';
import { OfflineNotice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { useAction } from '@/ui/useAction';
import { Row } from './Row';
import { ownShares, SentRow, type OwnShare } from './SentRow';
import { shareMemory } from './sync/actions';
import { useFreshNews, useSharing } from './useSharing';
import { byName, nameOf } from './wording';

interface Props {
  memoryId: string;
}

interface RecipientProps extends Props {
  friend: Friend;
  share: OwnShare | undefined;
}

function Recipient({ memoryId, friend, share }: RecipientProps): ReactElement {
  const scope = useScope();
  const name = nameOf(friend);
  const send = useAction(() => shareMemory(scope, memoryId, friend.userId));
  if (share && share.state !== 'skipped') return <SentRow share={share} title={name} name={name} />;
  return (
    <Row title={name} detail={share && t('friends.state.skipped')} error={send.error}>
      <Button mode="contained" onPress={() => send.run()}>
        {t('friends.share.send')}
      </Button>
    </Row>
  );
}

function ShareDialog({ memoryId, onClose }: Props & { onClose: () => void }): ReactElement | null {
  useFreshNews();
  const sharing = useSharing();
  // iOS shows one modal at a time.
  const confirming = useMessages(({ questions }) => questions.length > 0);
  if (confirming) return null;
  const friends = sharing.friends.filter(({ status }) => status === 'accepted').sort(byName);
  const shares = ownShares(sharing).filter((share) => share.memoryId === memoryId);
  const shareWith = ({ userId }: Friend): OwnShare | undefined => {
    const theirs = shares.filter(({ toUserId }) => toUserId === userId);
    return theirs.find(({ state }) => state !== 'skipped') ?? theirs[0];
  };
  function addFriend(): void {
    onClose();
    goTo('Inbox');
  }
  return (
    <Sheet
      title={t('friends.share.title')}
      onDismiss={onClose}
      actions={
        <>
          {friends.length === 0 && (
            <Button onPress={addFriend}>{t('friends.share.addFriend')}</Button>
          )}
          <Button onPress={onClose}>{t('friends.share.done')}</Button>
        </>
      }>
      <Hint>{t(friends.length > 0 ? 'friends.share.explanation' : 'friends.share.nobody')}</Hint>
      <OfflineNotice />
      {friends.map((friend) => (
        <Recipient
          key={friend.userId}
          memoryId={memoryId}
          friend={friend}
          share={shareWith(friend)}
        />
      ))}
    </Sheet>
  );
}

/** For the viewer of a memory that is not a capsule. */
export function ShareAction({ memoryId }: Props): ReactElement {
  const navigation = useNavigation<NavigationProp<Routes, 'Memory'>>();
  const { params } = useRoute<ScreenProps<'Memory'>['route']>();
  const focused = useIsFocused();
  return (
    <>
      <IconAction
        icon="share-variant-outline"
        label={t('friends.share.title')}
        onPress={() => navigation.setParams({ sharing: true })}
      />
      {params.sharing && focused && (
        <ShareDialog
          memoryId={memoryId}
          onClose={() => navigation.setParams({ sharing: undefined })}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useIsFocused } from '@react-navigation/native';
import type { Friend } from '@core/api/sharing';
import { useSession } from '@/journal/session';
import { currentJournal } from '@/journal/store';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { Hint } from '@/ui/Hint';
import { IconAction } from '@/ui/IconAction';
import { useMessages } from '@/ui/messages';
import { goTo } from '@/ui/navigation';
import { Notice, OfflineNotice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { useAction } from '@/ui/useAction';
import { Row } from './Row';
import { ownShares, SentRow, type OwnShare } from './SentRow';
import { closeShareDialog, openShareDialog, useShareDialog } from './shareDialog';
import { shareMemory } from './sync/actions';
import { useCircle } from './sync/circle';
import { useFreshNews } from './useFreshNews';
import { byName, nameOf } from './wording';

interface Props {
  memoryId: string;
}

interface RecipientProps extends Props {
  friend: Friend;
  share: OwnShare | undefined;
  lapsed: boolean;
}

function Recipient({ memoryId, friend, share, lapsed }: RecipientProps): ReactElement {
  const name = nameOf(friend);
  const send = useAction(() => shareMemory(currentJournal(), memoryId, friend.userId));
  if (share && share.state !== 'skipped') return <SentRow share={share} title={name} name={name} />;
  return (
    <Row title={name} detail={share && t('friends.state.skipped')} error={send.error}>
      <Button mode="contained" disabled={lapsed} onPress={() => send.run()}>
        {t('friends.share.send')}
      </Button>
    </Row>
  );
}

function leaveFor(screen: 'Inbox' | 'Plan'): void {
  closeShareDialog();
  goTo(screen);
}

function ShareDialog({ memoryId }: Props): ReactElement | null {
  useFreshNews();
  const circle = useCircle();
  const lapsed = useSession((session) => session.account?.plan === 'lapsed');
  // iOS shows one modal at a time.
  const confirming = useMessages(({ questions }) => questions.length > 0);
  if (confirming) return null;
  const friends = circle.friends.filter(({ status }) => status === 'accepted').sort(byName);
  const shares = ownShares(circle).filter((share) => share.memoryId === memoryId);
  const shareWith = ({ userId }: Friend): OwnShare | undefined => {
    const theirs = shares.filter(({ toUserId }) => toUserId === userId);
    return theirs.find(({ state }) => state !== 'skipped') ?? theirs[0];
  };
  return (
    <Sheet
      title={t('friends.share.title')}
      onDismiss={closeShareDialog}
      actions={
        <>
          {friends.length === 0 && (
            <Button onPress={() => leaveFor('Inbox')}>{t('friends.share.addFriend')}</Button>
          )}
          <Button onPress={closeShareDialog}>{t('friends.share.done')}</Button>
        </>
      }>
      <Hint>{t(friends.length > 0 ? 'friends.share.explanation' : 'friends.share.nobody')}</Hint>
      <OfflineNotice />
      {lapsed && (
        <Notice
          icon="lock-outline"
          text={t('friends.share.lapsed')}
          actions={[{ label: t('friends.share.seePlan'), onPress: () => leaveFor('Plan') }]}
        />
      )}
      {friends.map((friend) => (
        <Recipient
          key={friend.userId}
          memoryId={memoryId}
          friend={friend}
          share={shareWith(friend)}
          lapsed={lapsed}
        />
      ))}
    </Sheet>
  );
}

/** For a saved memory that is not a capsule. */
export function ShareAction({ memoryId }: Props): ReactElement {
  const wanted = useShareDialog((dialog) => dialog.memoryId === memoryId);
  const focused = useIsFocused();
  return (
    <>
      <IconAction
        icon="share-variant-outline"
        label={t('friends.share.title')}
        onPress={() => openShareDialog(memoryId)}
      />
      {wanted && focused && <ShareDialog memoryId={memoryId} />}
    </>
  );
}

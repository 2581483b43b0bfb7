import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { excerpt } from '@core/text';
import { useScope } from '@/journal/scope';
import { useMemory } from '@/journal/useRead';
import { t } from '@/strings';
import { showingActivity } from '@/ui/activity';
import { formatDay } from '@/ui/dates';
import { EmptyState } from '@/ui/EmptyState';
import { IconAction } from '@/ui/IconAction';
import { notifyError } from '@/ui/messages';
import { OfflineNotice } from '@/ui/Notice';
import { SectionHeading } from '@/ui/OptionRow';
import { RowGap, UNDER_HEADER } from '@/ui/RowGap';
import { Screen } from '@/ui/Screen';
import { FriendCodeSection } from './FriendCodeSection';
import { FriendRow } from './FriendRow';
import { ownShares, SentRow, type OwnShare } from './SentRow';
import { OfferCard, ReceivedCard } from './ShareCards';
import type { SharingState } from './sync/sharingState';
import { syncFriends } from './sync/syncFriends';
import { useFreshNews, useSharing } from './useSharing';
import { byName, nameOf } from './wording';

const TITLE_LENGTH = 40;

function SentMemory({ share, name }: { share: OwnShare; name: string }): ReactElement {
  const memory = useMemory(share.memoryId);
  const words = memory && excerpt(memory.title || memory.body, TITLE_LENGTH);
  const what = words || (memory ? formatDay(memory.date) : t('friends.aMemory'));
  return <SentRow share={share} name={name} title={t('friends.sentTo', { what, name })} />;
}

function rowsOf(sharing: SharingState): ReactElement[] {
  const names = new Map(sharing.friends.map((friend) => [friend.userId, nameOf(friend)]));
  const people = (status: string): ReactElement[] =>
    sharing.friends
      .filter((friend) => friend.status === status)
      .sort(byName)
      .map((friend) => <FriendRow key={friend.userId} friend={friend} />);
  const cards = (state: string, Card: typeof OfferCard): ReactElement[] =>
    sharing.inbox
      .filter((share) => share.state === state)
      .map((share) => <Card key={share.id} share={share} name={names.get(share.fromUserId)!} />);
  const own = (isStuck: boolean): ReactElement[] =>
    ownShares(sharing)
      .filter(({ state, queued }) => state !== 'skipped' && Boolean(queued?.problem) === isStuck)
      .map((share) => (
        <SentMemory key={share.id} share={share} name={names.get(share.toUserId)!} />
      ));

  const sections = {
    stuck: own(true),
    requests: people('pending_in'),
    received: [...cards('offered', OfferCard), ...cards('accepted', ReceivedCard)],
    friends: [...people('accepted'), ...people('pending_out')],
    sent: own(false),
  };
  return (Object.keys(sections) as (keyof typeof sections)[]).flatMap((name) =>
    sections[name].length === 0
      ? []
      : [
          <View key={name} style={styles.heading}>
            <SectionHeading>{t(`friends.sections.${name}`)}</SectionHeading>
          </View>,
          ...sections[name],
        ],
  );
}

export function InboxScreen(): ReactElement {
  const scope = useScope();
  useFreshNews();
  const rows = rowsOf(useSharing());
  const refresh = (): void => void showingActivity(() => syncFriends(scope)).catch(notifyError);
  return (
    <Screen
      title={t('friends.title')}
      actions={<IconAction icon="refresh" label={t('friends.refresh')} onPress={refresh} />}>
      <FlatList
        data={rows}
        keyExtractor={(row) => row.key!}
        renderItem={({ item }) => item}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={RowGap}
        ListHeaderComponentStyle={UNDER_HEADER}
        ListHeaderComponent={OfflineNotice}
        ListEmptyComponent={
          <EmptyState title={t('friends.empty.title')} message={t('friends.empty.message')} />
        }
        ListFooterComponent={FriendCodeSection}
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: 16, paddingTop: 8 },
  // The list has margins of its own.
  heading: { marginHorizontal: -16, marginTop: -16, marginBottom: -8 },
  footer: { margin: -16, marginTop: 4 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { useScoped } from '@/journal/scope';
import { t } from '@/strings';
import { IconAction } from '@/ui/IconAction';
import { goTo } from '@/ui/navigation';
import { sharingOf, type SharingState } from './sync/sharingState';

const MOST_SHOWN = 9;

const countWaiting = ({ friends, inbox, outbox }: SharingState): number =>
  friends.filter(({ status }) => status === 'pending_in').length +
  inbox.filter(({ state }) => state === 'offered').length +
  outbox.filter(({ problem }) => problem).length;

export function FriendsButton(): ReactElement {
  const count = useScoped(sharingOf, countWaiting);
  const waiting = t('friends.waiting', { count });
  return (
    <View>
      <IconAction
        icon="account-multiple-outline"
        label={t('friends.title')}
        onPress={() => goTo('Inbox')}
      />
      {count > 0 && (
        <View accessible role="status" aria-label={waiting} style={styles.badge}>
          <Badge size={18}>{count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}</Badge>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 4, right: 2, pointerEvents: 'none' },
});

import type { ReactElement } from 'react';
import type { Friend } from '@core/api/sharing';
import { useScope } from '@/journal/scope';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { useAction } from '@/ui/useAction';
import { confirmEnding } from './confirmEnding';
import { Row } from './Row';
import { acceptFriend } from './sync/actions';
import { useNameFirst } from './useNameFirst';
import { nameOf } from './wording';

const ENDINGS = {
  pending_in: 'decline',
  pending_out: 'cancelRequest',
  accepted: 'remove',
} as const;

export function FriendRow({ friend }: { friend: Friend }): ReactElement {
  const scope = useScope();
  const { code, status } = friend;
  const name = status === 'pending_out' ? code : nameOf(friend);
  const { ensureName, nameDialog } = useNameFirst();
  const accept = useAction(async () => {
    if (await ensureName()) await acceptFriend(scope, code);
  });
  const ending = ENDINGS[status];
  return (
    <Row title={name} detail={t(`friends.status.${status}`, { code })} error={accept.error}>
      <Button onPress={() => confirmEnding(scope, ending, code, name)}>
        {t(`friends.${ending}.action`)}
      </Button>
      {status === 'pending_in' && (
        <Button mode="contained" loading={accept.busy} onPress={() => accept.run()}>
          {t('friends.accept')}
        </Button>
      )}
      {nameDialog}
    </Row>
  );
}

import type { ReactElement } from 'react';
import type { SentShare } from '@core/api/sharing';
import { useScope } from '@/journal/scope';
import { useConnection } from '@/platform/server/connection';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { notifyError } from '@/ui/messages';
import { confirmEnding } from './confirmEnding';
import { Row } from './Row';
import { retryShare, shareWithoutFile } from './sync/actions';
import type { SharingState, Outgoing } from './sync/sharingState';

/** A share of the user's own. `queued` is set until the server has all of it. */
export type OwnShare = SentShare & { queued?: Outgoing };

/** Newest first. */
export function ownShares({ outbox, sent }: SharingState): OwnShare[] {
  const queued = outbox.map((item): OwnShare => ({
    ...item.offer,
    state: 'uploading',
    queued: item,
  }));
  return [...queued.reverse(), ...sent.filter(({ id }) => !queued.some((item) => item.id === id))];
}

interface Props {
  share: OwnShare;
  title: string;
  name: string;
}

export function SentRow({ share: { id, state, queued }, title, name }: Props): ReactElement {
  const scope = useScope();
  const online = useConnection((connection) => connection.online);
  const problem = queued?.problem;
  const file = queued?.refs[queued.position ?? -1];
  const progress = queued && !online ? 'queued' : state;
  const error =
    problem &&
    t(`friends.problem.${problem}`, { file: t(`friends.file.${file?.type ?? 'photo'}`) });
  const retry = (): Promise<void> => retryShare(scope, id);
  return (
    <Row title={title} detail={problem ? undefined : t(`friends.state.${progress}`)} error={error}>
      <Button onPress={() => confirmEnding(scope, 'withdraw', id, name)}>
        {t('friends.withdraw.action')}
      </Button>
      {problem && problem !== 'unclean' && problem !== 'tooLarge' && (
        <Button onPress={() => retry().catch(notifyError)}>{t('common.tryAgain')}</Button>
      )}
      {problem && file && (
        <Button onPress={() => shareWithoutFile(scope, queued).catch(notifyError)}>
          {t('friends.sendWithout')}
        </Button>
      )}
    </Row>
  );
}

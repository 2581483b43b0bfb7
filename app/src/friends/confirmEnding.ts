import type { Scope } from '@/journal/scope';
import { t } from '@/strings';
import { confirm, notifyError } from '@/ui/messages';
import { end } from './sync/actions';

const VERBS = {
  decline: 'decline',
  cancelRequest: 'decline',
  remove: 'remove',
  skip: 'skip',
  discard: 'skip',
  withdraw: 'revoke',
} as const;

/** Resolves with whether the user agreed and the ending is stored. */
export async function confirmEnding(
  scope: Scope,
  kind: keyof typeof VERBS,
  key: string,
  name: string,
): Promise<boolean> {
  const agreed = await confirm({
    title: t(`friends.${kind}.title`, { name }),
    message: t(`friends.${kind}.message`, { name }),
    action: t(`friends.${kind}.action`),
    destructive: true,
  });
  try {
    if (agreed) await end(scope, VERBS[kind], key);
    return agreed;
  } catch (error) {
    notifyError(error);
    return false;
  }
}

import type { ReactElement } from 'react';
import { t } from '@/strings';
import { notifyError } from './messages';
import { Notice } from './Notice';

interface Props {
  edit: { isRestored: boolean; isKept: boolean; discard: () => Promise<void> };
}

/** Says that a form holds unsaved changes from earlier, or that it cannot keep them. */
export function DraftNotice({ edit: { isRestored, isKept, discard } }: Props): ReactElement | null {
  if (!isKept) return <Notice icon="alert-outline" text={t('memories.draft.notKept')} />;
  if (!isRestored) return null;
  return (
    <Notice
      icon="pencil-outline"
      text={t('common.unsaved')}
      actions={[
        { label: t('common.discardThem'), onPress: () => void discard().catch(notifyError) },
      ]}
    />
  );
}

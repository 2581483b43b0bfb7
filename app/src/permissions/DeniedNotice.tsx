import type { ReactElement } from 'react';
import type { Permission } from '@/platform/permissions/permission';
import { t } from '@/strings';
import { notifyError } from '@/ui/messages';
import { Notice } from '@/ui/Notice';
import { openSettings } from './usePermission';

interface Props {
  permission: Permission;
  /** Ways on that need no permission. */
  actions?: { label: string; onPress: () => void }[];
}

const ICONS: Record<Permission, string> = {
  microphone: 'microphone-off',
  camera: 'video-off',
  photos: 'image-off',
  notifications: 'bell-off',
};

export function DeniedNotice({ permission, actions = [] }: Props): ReactElement {
  const settings = {
    label: t('permissions.openSettings'),
    onPress: () => void openSettings(permission).catch(notifyError),
  };
  return (
    <Notice
      icon={ICONS[permission]}
      text={t(`permissions.denied.${permission}`)}
      actions={[settings, ...actions]}
    />
  );
}

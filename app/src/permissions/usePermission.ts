import { useEffect } from 'react';
import { create } from 'zustand';
import { useClock } from '@/platform/clock';
import { logged } from '@/platform/log';
import type { Permission, PermissionState } from '@/platform/permissions/permission';
import { permissions } from '@/platform/permissions/permissions';
import { t } from '@/strings';
import { inform } from '@/ui/messages';

/** What the system last said of each. */
export const usePermissions = create<Partial<Record<Permission, PermissionState>>>(() => ({}));

export async function checkPermission(permission: Permission): Promise<PermissionState> {
  const state = await permissions.state(permission);
  usePermissions.setState({ [permission]: state });
  return state;
}

/** Resolves with whether it may be used. */
export async function askFor(permission: Permission): Promise<boolean> {
  const state = await permissions.request(permission);
  usePermissions.setState({ [permission]: state });
  return state !== 'denied';
}

export function openSettings(permission: Permission): Promise<void> {
  return (
    permissions.openSettings?.() ??
    inform(t(`permissions.names.${permission}`), t('permissions.browserHelp'))
  );
}

/** Asks where the system still allows that, and otherwise leads to its settings. */
export async function fixPermission(permission: Permission): Promise<void> {
  if ((await permissions.state(permission)) === 'ask') await askFor(permission);
  else await openSettings(permission);
}

/** Undefined until known. It is read again on each return to the app, as from the settings. */
export function usePermission(permission: Permission): PermissionState | undefined {
  const foreground = useClock((clock) => clock.foreground);
  useEffect(() => {
    if (foreground) checkPermission(permission).catch(logged('read a permission'));
  }, [permission, foreground]);
  return usePermissions((states) => states[permission]);
}

import { useState } from 'react';
import type { Permission } from '@/platform/permissions/permission';
import { askFor, usePermission } from './usePermission';

interface Access {
  /** Asks for each in turn. Resolves with whether all are allowed. */
  ask: () => Promise<boolean>;
  /** The one that was refused, until it is allowed in the system's settings. */
  refused: Permission | null;
}

export function useAccess(...needed: [Permission, ...Permission[]]): Access {
  const [refused, setRefused] = useState<Permission | null>(null);
  const state = usePermission(refused ?? needed[0]);
  async function ask(): Promise<boolean> {
    for (const permission of needed) {
      if (await askFor(permission)) continue;
      setRefused(permission);
      return false;
    }
    setRefused(null);
    return true;
  }
  return { ask, refused: state === 'granted' ? null : refused };
}

export type Permission = 'camera' | 'microphone' | 'photos' | 'notifications';

/** `ask` can still show the system's question. `limited` is access to chosen photos only. */
export type PermissionState = 'granted' | 'limited' | 'ask' | 'denied';

export interface Permissions {
  /** Those that mean something on this platform. */
  used: Permission[];
  state(permission: Permission): Promise<PermissionState>;
  /** Shows the system's question if it may be asked. Any refusal is `denied`. */
  request(permission: Permission): Promise<PermissionState>;
  /** Null where an app cannot open them. */
  openSettings: (() => Promise<void>) | null;
}

export function PermissionRows(): null {
  return null;
}

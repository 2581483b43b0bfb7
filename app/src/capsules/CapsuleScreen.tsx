export function CapsuleScreen(): null {
  return null;
}

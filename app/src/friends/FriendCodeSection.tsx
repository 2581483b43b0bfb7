export function FriendCodeSection(): null {
  return null;
}

export function FriendsButton(): null {
  return null;
}

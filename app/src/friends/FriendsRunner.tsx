export function FriendsRunner(): null {
  return null;
}

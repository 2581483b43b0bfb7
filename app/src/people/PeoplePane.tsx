export function PeoplePane(): null {
  return null;
}

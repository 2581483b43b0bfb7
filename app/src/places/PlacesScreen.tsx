export function PlacesScreen(_: { onboarding?: boolean }): null {
  return null;
}

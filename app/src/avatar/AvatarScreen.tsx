export function AvatarScreen(_: { onboarding?: boolean }): null {
  return null;
}

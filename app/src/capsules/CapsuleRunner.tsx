export function CapsuleRunner(): null {
  return null;
}

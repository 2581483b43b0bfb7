export function WalkStrip(): null {
  return null;
}

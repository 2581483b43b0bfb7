export function PlayScreen(): null {
  return null;
}

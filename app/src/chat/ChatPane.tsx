export function ChatPane(_: { year?: number }): null {
  return null;
}

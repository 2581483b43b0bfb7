export function ShareAction(_: { memoryId: string }): null {
  return null;
}

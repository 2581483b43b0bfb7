export function ChaptersPane(_: { year?: number }): null {
  return null;
}

export function SongPlayer(_: { songId: string }): null {
  return null;
}

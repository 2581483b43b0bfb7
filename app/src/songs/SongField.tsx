export function SongField(_: {
  songId: string | null;
  onChange: (songId: string | null) => void;
}): null {
  return null;
}

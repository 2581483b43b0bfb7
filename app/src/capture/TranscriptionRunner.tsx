export function TranscriptionRunner(): null {
  return null;
}

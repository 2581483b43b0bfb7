export function BackupRunner(): null {
  return null;
}

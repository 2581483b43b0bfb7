export async function exportJournal(): Promise<boolean> {
  return false;
}

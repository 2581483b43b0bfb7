export function DeleteAccountRow(): null {
  return null;
}

export function AiSharingRow(): null {
  return null;
}

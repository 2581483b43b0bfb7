export function releaseTake(uri: string): void {
  URL.revokeObjectURL(uri);
}

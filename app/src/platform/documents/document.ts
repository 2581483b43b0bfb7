export interface PickedDocument {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export type WritePiece = (piece: Uint8Array) => void;

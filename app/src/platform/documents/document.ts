export interface PickedDocument {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

/** Await each piece before writing the next, so that memory stays flat. */
export type WritePiece = (piece: Uint8Array) => void | Promise<void>;

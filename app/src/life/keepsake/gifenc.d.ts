declare module 'gifenc' {
  type Rgb = [red: number, green: number, blue: number];
  export function GIFEncoder(): {
    writeFrame(
      indices: Uint8Array,
      width: number,
      height: number,
      options: { palette: Rgb[]; delay: number },
    ): void;
    finish(): void;
    bytes(): Uint8Array;
  };
  export function nearestColorIndex(palette: Rgb[], colour: Rgb): number;
}

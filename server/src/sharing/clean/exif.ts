const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTES = 12;
const UPRIGHT = 1;
/** A big-endian TIFF header and one directory, whose only entry is the orientation. */
const TEMPLATE = '4d4d002a00000008' + '0001' + '011200030000000100010000' + '00000000';
const VALUE_AT = 18;

export const EXIF_PREFIX = Buffer.from('Exif\0\0');

function orientationIn(tiff: Buffer): number {
  if (tiff.length < 8) return UPRIGHT;
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const little = tiff.toString('latin1', 0, 2) === 'II';
  const directory = view.getUint32(4, little);
  if (directory + 2 > tiff.length) return UPRIGHT;
  const end = Math.min(
    tiff.length,
    directory + 2 + view.getUint16(directory, little) * ENTRY_BYTES,
  );
  for (let at = directory + 2; at + ENTRY_BYTES <= end; at += ENTRY_BYTES) {
    if (view.getUint16(at, little) === ORIENTATION_TAG) return view.getUint16(at + 8, little);
  }
  return UPRIGHT;
}

/** New Exif data that says which way up the picture is, and nothing else. */
export function orientationOnly(exif: Buffer): Buffer {
  const hasPrefix = exif.subarray(0, EXIF_PREFIX.length).equals(EXIF_PREFIX);
  const tiff = Buffer.from(TEMPLATE, 'hex');
  tiff.writeUInt16BE(orientationIn(exif.subarray(hasPrefix ? EXIF_PREFIX.length : 0)), VALUE_AT);
  return tiff;
}

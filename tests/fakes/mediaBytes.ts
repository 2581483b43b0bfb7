// The smallest headers that say when a photo or video was taken.

/** A TIFF block whose EXIF directory holds `DateTimeOriginal`, such as `2024:03:09 23:30:00`. */
function exifBlock(dateTime, little = false) {
  const tiff = Buffer.alloc(64);
  const view = new DataView(tiff.buffer, tiff.byteOffset);
  const directory = (at, tag, type, count, value) => {
    [1, tag, type].forEach((number, index) => view.setUint16(at + index * 2, number, little));
    view.setUint32(at + 6, count, little);
    view.setUint32(at + 10, value, little);
  };
  tiff.write(little ? 'II*\0' : 'MM\0*');
  view.setUint32(4, 8, little);
  directory(8, 0x8769, 4, 1, 26);
  directory(26, 0x9003, 2, 20, 44);
  tiff.write(dateTime, 44);
  return tiff;
}

export function withExif(jpeg, dateTime, little = false) {
  const segment = Buffer.concat([Buffer.from('Exif\0\0'), exifBlock(dateTime, little)]);
  const marker = Buffer.from([0xff, 0xe1, 0, segment.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), marker, segment, jpeg.subarray(2)]);
}

function box(type, content) {
  const head = Buffer.alloc(8);
  head.writeUInt32BE(content.length + 8);
  head.write(type, 4);
  return Buffer.concat([head, content]);
}

/** An MP4 with its header after its data, as cameras write them. */
export function movieMadeAt(instant) {
  const header = Buffer.alloc(100);
  header.writeUInt32BE((instant.getTime() - Date.UTC(1904, 0, 1)) / 1000, 4);
  return Buffer.concat([
    box('ftyp', Buffer.from('isom')),
    box('mdat', Buffer.alloc(5000)),
    box('moov', box('mvhd', header)),
  ]);
}

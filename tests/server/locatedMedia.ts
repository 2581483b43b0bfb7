// Makes small media files with ffmpeg, and hides a place in each the way that cameras do.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';

export const PLACE = 'SecretPlace';
const XMP = `<x:xmpmeta><exif:GPSLatitude>${PLACE}</exif:GPSLatitude></x:xmpmeta>`;

const bytes = (...parts) =>
  Buffer.concat(
    parts.map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : part)),
  );
const hex = (text) => Buffer.from(text.replaceAll(' ', ''), 'hex');
const big = (value, width = 4) => hex(value.toString(16).padStart(width * 2, '0'));
const little = (value) => big(value).reverse();

/** Little-endian Exif: turned a quarter, with a GPS directory that names the area. */
const EXIF = bytes(
  hex('49492a00 08000000 0200 1201 0300 01000000 06000000 2588 0400 01000000 26000000 00000000'),
  hex('0100 1c00 0700 0c000000 38000000 00000000'),
  `${PLACE}\0`,
);

const segment = (marker, ...parts) =>
  bytes(hex(`ff${marker}`), big(bytes(...parts).length + 2, 2), ...parts);
const box = (type, ...parts) => bytes(big(bytes(...parts).length + 8), type, ...parts);
const pngChunk = (type, data) => bytes(big(data.length), type, data, big(crc32(bytes(type, data))));
const riffChunk = (type, data) =>
  bytes(type, little(data.length), data, Buffer.alloc(data.length % 2));

function wholeBox(file, type) {
  const at = file.indexOf(type) - 4;
  return file.subarray(at, at + file.readUInt32BE(at));
}

/** An AVIF file's picture, rebuilt with Exif and XMP items. HEIC differs only in its codec. */
function withItems(plain) {
  const contents = [
    wholeBox(plain, 'mdat').subarray(8),
    bytes(big(6), 'Exif\0\0', EXIF),
    bytes(XMP),
  ];
  const entries = ['av01\0', 'Exif\0', 'mime\0application/rdf+xml\0'].map((type, at) =>
    box('infe', hex('02000000'), big(at + 1, 2), big(0, 2), type),
  );
  const locations = (start) =>
    contents.map((content, at) =>
      bytes(
        big(at + 1, 2),
        hex('0000 0001'),
        big(start + bytes(...contents.slice(0, at)).length),
        big(content.length),
      ),
    );
  const head = (start) =>
    bytes(
      wholeBox(plain, 'ftyp'),
      box(
        'meta',
        big(0),
        ...['hdlr', 'pitm'].map((type) => wholeBox(plain, type)),
        box('iloc', hex('00000000 4400 0003'), ...locations(start)),
        box('iinf', hex('00000000 0003'), ...entries),
        wholeBox(plain, 'iprp'),
      ),
    );
  return bytes(head(head(0).length + 8), box('mdat', ...contents), box('mpvd', PLACE));
}

export function locatedMedia(folder) {
  function make(name, options) {
    const path = join(folder, name);
    execFileSync('ffmpeg', ['-v', 'error', '-y', ...options.split(' '), path], { cwd: folder });
    return readFileSync(path);
  }
  const scene = '-f lavfi -i testsrc=size=64x48:rate=10:duration=1';
  const tone = '-f lavfi -i sine=duration=1';
  const film = `${scene} ${tone} -pix_fmt yuv420p`;
  const tags = `-metadata location=+48.8577+002.2950/ -metadata comment=${PLACE} -metadata title=${PLACE}`;
  const still = (name) => make(name, `${scene} -frames:v 1`);
  writeFileSync(join(folder, 'log.srt'), `1\n00:00:00,000 --> 00:00:01,000\n${PLACE}\n`);
  const logged = `${scene} ${tone} -i log.srt -pix_fmt yuv420p`;

  return {
    cleanable: {
      'JPEG with Exif, XMP, IPTC and a second picture': () => {
        const plain = still('a.jpg');
        const first = bytes(
          plain.subarray(0, 2),
          segment('e1', 'Exif\0\0', EXIF),
          segment('e1', 'http://ns.adobe.com/xap/1.0/\0', XMP),
          segment('ed', 'Photoshop 3.0\0', PLACE),
          plain.subarray(2),
        );
        return bytes(first, first);
      },
      'PNG with Exif and XMP': () => {
        const plain = still('a.png');
        const xmp = pngChunk('iTXt', bytes('XML:com.adobe.xmp\0\0\0\0\0', XMP));
        return bytes(plain.subarray(0, 33), pngChunk('eXIf', EXIF), xmp, plain.subarray(33));
      },
      'WebP with Exif and XMP': () => {
        const features = riffChunk('VP8X', hex('0c000000 3f0000 2f0000'));
        const picture = still('a.webp').subarray(12);
        return riffChunk(
          'RIFF',
          bytes('WEBP', features, picture, riffChunk('EXIF', EXIF), riffChunk('XMP ', bytes(XMP))),
        );
      },
      'HEIF with Exif and XMP items': () => withItems(still('a.avif')),
      'GIF with a comment': () =>
        bytes(make('a.gif', scene).subarray(0, -1), '!\xfe\x0b', PLACE, '\0;'),
      'MP4, turned, with XMP and a trailer': () => {
        const turned = make('a.mp4', `${film} ${tags} -movflags faststart`);
        const quarterTurn = hex('00000000 00010000 00000000 ffff0000 00000000');
        quarterTurn.copy(wholeBox(turned, 'tkhd'), 48);
        return bytes(turned, box('uuid', Buffer.alloc(16), XMP), `\0\0\0\x02${PLACE}`);
      },
      'MP4 with a track that logs the position': () => make('b.mp4', `${logged} -c:s mov_text`),
      'MP4 in fragments': () =>
        make('c.mp4', `${film} ${tags} -g 3 -movflags frag_keyframe+empty_moov`),
      'MOV with user data and uncompressed sound': () =>
        make('a.mov', `${film} ${tags} -c:a pcm_s16le`),
      "MOV with Apple's keys": () =>
        make(
          'b.mov',
          `${film} -metadata com.apple.quicktime.location.ISO6709=${PLACE} -movflags use_metadata_tags`,
        ),
      M4A: () => make('a.m4a', `${tone} ${tags}`),
      WAV: () => make('a.wav', `${tone} ${tags}`),
      WebM: () => make('a.webm', `${film} ${tags}`),
      'WebM, recorded live': () => make('b.webm', `${tone} ${tags} -live 1`),
    },
    uncleanable: {
      'an empty file': () => Buffer.alloc(0),
      TIFF: () => still('a.tiff'),
      AVI: () => make('a.avi', film),
      'an MP4 that is cut short': () =>
        make('d.mp4', `${film} -movflags faststart`).subarray(0, -100),
      'WebM with a track that logs the position': () => make('c.webm', logged),
    },
  };
}

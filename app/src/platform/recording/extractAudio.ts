// Android's recognizer reads track 0 alone, and crashes the app if that is a picture.
import { File, FileMode } from 'expo-file-system';
import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  OGG,
  Output,
  QTFF,
  StreamSource,
  WAVE,
  WEBM,
  type InputAudioTrack,
} from 'mediabunny';

/** The sound is held in memory, at about a megabyte a minute. */
const LONGEST_SECONDS = 3600;

export interface Sound {
  uri: string;
  sampleRate: number;
  audioChannels: number;
  seconds: number;
}

/** Copies the packets as they are, so it needs no codec. */
async function toM4a(track: InputAudioTrack): Promise<Uint8Array> {
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new EncodedAudioPacketSource((await track.getCodec())!);
  const decoderConfig = (await track.getDecoderConfig())!;
  const first = await track.getFirstTimestamp();
  output.addAudioTrack(source);
  await output.start();
  for await (const packet of new EncodedPacketSink(track).packets()) {
    await source.add(packet.clone({ timestamp: packet.timestamp - first }), { decoderConfig });
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}

/** The file's sound alone, written to `scratch` unless it is a WAV already. Null if it has none. */
export async function extractAudio(uri: string, scratch: File): Promise<Sound | null> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  const input = new Input({
    formats: [MP4, QTFF, WEBM, MATROSKA, OGG, WAVE],
    source: new StreamSource({
      getSize: () => handle.size ?? 0,
      read(start, end) {
        handle.offset = start;
        return handle.readBytes(end - start);
      },
    }),
  });
  try {
    const track = await input.getPrimaryAudioTrack();
    if (!track) return null;
    const seconds = await track.computeDuration();
    if (seconds > LONGEST_SECONDS) throw new RangeError('Longer than an hour');
    const shape = {
      seconds,
      sampleRate: await track.getSampleRate(),
      audioChannels: await track.getNumberOfChannels(),
    };
    if ((await input.getFormat()) === WAVE) return { uri, ...shape };
    const bytes = await toM4a(track);
    scratch.create({ overwrite: true });
    await scratch.write(bytes);
    return { uri: scratch.uri, ...shape };
  } finally {
    input.dispose();
    handle.close();
  }
}

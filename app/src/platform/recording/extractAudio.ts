// Android's recognizer reads track 0 alone, takes whatever it decodes for 16-bit samples, and crashes
// the app over a picture or a codec that it lacks. So it is handed only sound that it is sure to read.
import { Platform } from 'react-native';
import { File, FileMode, type Directory, type FileHandle } from 'expo-file-system';
import {
  AdtsOutputFormat,
  AudioSampleSink,
  AudioSampleSource,
  CustomSource,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  OGG,
  OggOutputFormat,
  Output,
  PCM_AUDIO_CODECS,
  QTFF,
  StreamTarget,
  WAVE,
  WavOutputFormat,
  WEBM,
  type AudioCodec,
  type InputAudioTrack,
  type OutputFormat,
  type StreamTargetChunk,
} from 'mediabunny';
import { takeTurns } from '../turns';

/** A recognizer takes many minutes over this much. */
const LONGEST_SECONDS = 3600;
/** An M4A's index is held in memory. Longer AAC goes as a bare stream, which has none. */
const LONGEST_M4A_SECONDS = 300;
/** The most that is held at once, of what is read and of what is written. */
const PIECE_BYTES = 2 ** 18;

export interface Sound {
  uri: string;
  sampleRate: number;
  audioChannels: number;
  seconds: number;
}

/** Gives the screen its turn, and rejects once the sound is no longer wanted. */
type Pause = () => Promise<void>;

/** Null for a codec that this system's recognizer may not read. */
function containerFor(codec: AudioCodec | null, seconds: number): OutputFormat | null {
  if (codec === 'aac' && seconds > LONGEST_M4A_SECONDS) return new AdtsOutputFormat();
  if (codec === 'aac') return new Mp4OutputFormat({ fastStart: false });
  if (PCM_AUDIO_CODECS.some((pcm) => pcm === codec)) return new WavOutputFormat();
  const isOgg = codec === 'opus' || codec === 'vorbis';
  return isOgg && Platform.OS === 'android' ? new OggOutputFormat() : null;
}

/** Copies the packets as they are, so it needs no codec. */
async function copyPackets(track: InputAudioTrack, output: Output, pause: Pause): Promise<void> {
  const source = new EncodedAudioPacketSource((await track.getCodec())!);
  const decoderConfig = (await track.getDecoderConfig())!;
  const first = await track.getFirstTimestamp();
  output.addAudioTrack(source);
  await output.start();
  for await (const packet of new EncodedPacketSink(track).packets()) {
    await source.add(packet.clone({ timestamp: packet.timestamp - first }), { decoderConfig });
    await pause();
  }
}

/** Uncompressed sound, of any depth and byte order, becomes 16-bit samples. */
async function convertSamples(track: InputAudioTrack, output: Output, pause: Pause): Promise<void> {
  const source = new AudioSampleSource({ codec: 'pcm-s16' });
  const first = await track.getFirstTimestamp();
  output.addAudioTrack(source);
  await output.start();
  for await (const sample of new AudioSampleSink(track).samples()) {
    sample.setTimestamp(sample.timestamp - first);
    await source.add(sample);
    sample.close();
    await pause();
  }
}

function targetFor(handle: FileHandle): StreamTarget {
  const writable = new WritableStream<StreamTargetChunk>({
    write({ data, position }) {
      handle.offset = position;
      handle.writeBytes(data);
    },
  });
  return new StreamTarget(writable, { chunked: true, chunkSize: PIECE_BYTES });
}

async function writeSound(
  track: InputAudioTrack,
  format: OutputFormat,
  scratch: Directory,
  pause: Pause,
): Promise<string> {
  const extension = format instanceof Mp4OutputFormat ? '.m4a' : format.fileExtension;
  const file = new File(scratch, `sound${extension}`);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.ReadWrite);
  try {
    const output = new Output({ format, target: targetFor(handle) });
    await (format instanceof WavOutputFormat ? convertSamples : copyPackets)(track, output, pause);
    await output.finalize();
    return file.uri;
  } finally {
    handle.close();
  }
}

/** A video may have a spatial or surround track beside its plain one. Null where it has no sound. */
async function readableTrack(input: Input): Promise<[InputAudioTrack, OutputFormat] | null> {
  const tracks = await input.getAudioTracks();
  for (const track of tracks) {
    const format = containerFor(await track.getCodec(), await track.computeDuration());
    if (format) return [track, format];
  }
  if (tracks.length > 0) throw new TypeError('The recognizer cannot read this sound');
  return null;
}

/** Writes the file's sound alone into `scratch`, a piece at a time. Null if it has none. */
export async function extractAudio(
  uri: string,
  scratch: Directory,
  signal: AbortSignal,
): Promise<Sound | null> {
  const turn = takeTurns();
  async function pause(): Promise<void> {
    await turn();
    if (signal.aborted) throw new Error('aborted');
  }
  const handle = new File(uri).open(FileMode.ReadOnly);
  const input = new Input({
    formats: [MP4, QTFF, WEBM, MATROSKA, OGG, WAVE],
    source: new CustomSource({
      maxCacheSize: PIECE_BYTES,
      getSize: () => handle.size ?? 0,
      async read(start, end) {
        await turn();
        handle.offset = start;
        return handle.readBytes(end - start);
      },
    }),
  });
  try {
    const readable = await readableTrack(input);
    if (!readable) return null;
    const [track] = readable;
    const seconds = await track.computeDuration();
    if (seconds > LONGEST_SECONDS) throw new RangeError('Longer than an hour');
    return {
      uri: await writeSound(...readable, scratch, pause),
      seconds,
      sampleRate: await track.getSampleRate(),
      audioChannels: await track.getNumberOfChannels(),
    };
  } finally {
    input.dispose();
    handle.close();
  }
}

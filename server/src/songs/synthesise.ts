import type { Instrument, Note } from './tune';

const SAMPLES_A_SECOND = 22_050;
const WAVE_STEPS = 2048;
const RELEASE_SECONDS = 0.12;
const TAIL_SECONDS = 1;
const ECHO = { seconds: 0.21, loudness: 0.2 };
const PEAK = 0.8 * 2 ** 15;

interface Timbre {
  /** The loudness of each overtone, from the fundamental up. */
  harmonics: number[];
  attackSeconds: number;
  /** The time in which a held note falls to a third. */
  decaySeconds: number;
}

const TIMBRES: Record<Instrument, Timbre> = {
  flute: { harmonics: [1, 0.25, 0.1], attackSeconds: 0.04, decaySeconds: 2.5 },
  bell: { harmonics: [1, 0, 0.12, 0.3], attackSeconds: 0.003, decaySeconds: 0.6 },
  pluck: { harmonics: [1, 0.55, 0.3, 0.2, 0.1], attackSeconds: 0.004, decaySeconds: 0.35 },
  chip: { harmonics: [0.8, 0, 0.27, 0, 0.16, 0, 0.1], attackSeconds: 0.006, decaySeconds: 1.1 },
  piano: { harmonics: [1, 0.4, 0.15, 0.08], attackSeconds: 0.006, decaySeconds: 0.8 },
  bass: { harmonics: [1, 0.5, 0.25, 0.1], attackSeconds: 0.01, decaySeconds: 0.9 },
};

const samplesIn = (seconds: number): number => Math.round(seconds * SAMPLES_A_SECOND);

function oneCycle({ harmonics }: Timbre): Float32Array {
  return Float32Array.from({ length: WAVE_STEPS }, (_, step) =>
    harmonics.reduce(
      (sum, level, at) => sum + level * Math.sin((2 * Math.PI * (at + 1) * step) / WAVE_STEPS),
      0,
    ),
  );
}

function addNote(mix: Float32Array, note: Note, cycle: Float32Array): void {
  const { attackSeconds, decaySeconds } = TIMBRES[note.instrument];
  const stride = (440 * 2 ** ((note.pitch - 69) / 12) * WAVE_STEPS) / SAMPLES_A_SECOND;
  const decay = Math.exp(-1 / samplesIn(decaySeconds));
  const [attack, release] = [samplesIn(attackSeconds), samplesIn(RELEASE_SECONDS)];
  const start = samplesIn(note.start);
  const length = samplesIn(note.length) + release / 2;
  for (let at = 0, level = note.loudness; at < length; at++, level *= decay) {
    const edge = Math.min(1, at / attack, (length - at) / release);
    mix[start + at]! += cycle[(at * stride) & (WAVE_STEPS - 1)]! * level * edge;
  }
}

function wavHeader(dataBytes: number): Buffer {
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + dataBytes, 4);
  header.writeUInt32LE(16, 16);
  // Uncompressed, one channel, two bytes a sample.
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLES_A_SECOND, 24);
  header.writeUInt32LE(SAMPLES_A_SECOND * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

/** A WAV file of the notes, which fades out at `mostSeconds` if they go on longer. */
export function synthesise(notes: Note[], mostSeconds = Infinity): Buffer {
  const heard = notes.filter(({ start }) => start < mostSeconds);
  const seconds = Math.max(...heard.map(({ start, length }) => start + length)) + TAIL_SECONDS;
  const mix = new Float32Array(samplesIn(seconds));
  for (const [instrument, timbre] of Object.entries(TIMBRES)) {
    const cycle = oneCycle(timbre);
    for (const note of heard) if (note.instrument === instrument) addNote(mix, note, cycle);
  }

  const echo = samplesIn(ECHO.seconds);
  let peak = 0;
  for (let at = 0; at < mix.length; at++) {
    if (at >= echo) mix[at]! += mix[at - echo]! * ECHO.loudness;
    peak = Math.max(peak, Math.abs(mix[at]!));
  }

  const [length, fade] = [samplesIn(Math.min(seconds, mostSeconds)), samplesIn(TAIL_SECONDS)];
  const data = Buffer.alloc(length * 2);
  for (let at = 0; at < length; at++) {
    const level = (PEAK / peak) * Math.min(1, (length - at) / fade);
    data.writeInt16LE(Math.round(mix[at]! * level), at * 2);
  }
  return Buffer.concat([wavHeader(data.length), data]);
}

// How a tune is written down, and the notes that it comes to.

export type Instrument = 'flute' | 'bell' | 'pluck' | 'chip' | 'piano' | 'bass';

/**
 * Bars are parted by `|`. Each begins with its chord and a colon, and has one word for each step:
 * a note such as `F#5`, `-` to hold the last note, or `.` for silence.
 */
type Bars = string;
/** One bar, played over every chord. `1`, `3`, `5` and `8` are the chord's notes. */
type Figure = string;

export interface Tune {
  /** Stored in memories, so it never changes. */
  id: string;
  title: string;
  /** Found by search, like the title. */
  moods: string;
  stepsAMinute: number;
  lead: Instrument;
  bass: Figure;
  backing: Figure;
  /** Played verse, bridge, verse. */
  verse: Bars;
  bridge: Bars;
}

export interface Note {
  instrument: Instrument;
  /** A MIDI note number. */
  pitch: number;
  loudness: number;
  /** In seconds. */
  start: number;
  length: number;
}

const SEMITONES = 'C D EF G A B';
const [BASS_C, BACKING_C] = [36, 48];
/** Roots below E are played an octave higher, where a phone can still sound them. */
const LOWEST_ROOT = 4;

function semitoneOf(name: string): number {
  return SEMITONES.indexOf(name[0]!) + (name[1] === '#' ? 1 : name[1] === 'b' ? -1 : 0);
}

const pitchOf = (word: string): number => semitoneOf(word) + 12 * (Number(word.at(-1)) + 1);

function chordTone(chord: string, degree: string): number {
  const root = semitoneOf(chord);
  const above = { '1': 0, '3': chord.endsWith('m') ? 3 : 4, '5': 7, '8': 12 }[degree] ?? NaN;
  return root + (root < LOWEST_ROOT ? 12 : 0) + above;
}

export function notesOf(tune: Tune): Note[] {
  const step = 60 / tune.stepsAMinute;
  const stepsInBar = tune.bass.split(' ').length;
  const bars = [tune.verse, tune.bridge, tune.verse].join('|').split('|');
  return bars.flatMap((bar, barIndex) => {
    const [chord, melody] = bar.split(':').map((part) => part.trim()) as [string, string];
    const isLast = barIndex === bars.length - 1;

    function play(
      line: string,
      instrument: Instrument,
      loudness: number,
      pitchFor: (word: string) => number,
    ): Note[] {
      const words = line.split(' ');
      if (words.length !== stepsInBar) throw new Error(`${tune.id}: "${line}" does not fill a bar`);
      const notes: Note[] = [];
      words.forEach((word, at) => {
        const start = (barIndex * stepsInBar + at) * step;
        if (word === '-') notes.at(-1)!.length += step;
        else if (word !== '.') {
          notes.push({ instrument, loudness, start, length: step, pitch: pitchFor(word) });
        }
      });
      return notes;
    }

    const held = (degree: string): Figure => degree + ' -'.repeat(stepsInBar - 1);
    return [
      ...play(melody, tune.lead, 1, pitchOf),
      ...play(isLast ? held('1') : tune.bass, 'bass', 0.7, (at) => BASS_C + chordTone(chord, at)),
      ...(isLast ? [held('3'), held('5')] : [tune.backing]).flatMap((figure) =>
        play(figure, 'piano', 0.32, (at) => BACKING_C + chordTone(chord, at)),
      ),
    ];
  });
}

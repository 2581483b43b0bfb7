// The bundled tunes, written for this app. tune.ts explains the notation.
import type { Tune } from './tune';

export const ARTIST = 'Pixel Journal Diary';

export const TUNES: Tune[] = [
  {
    id: 'sunny-day',
    title: 'Sunny Day',
    moods: 'happy bright summer morning',
    stepsAMinute: 240,
    lead: 'chip',
    bass: '1 - . 1 5 - 1 .',
    backing: '. 3 . 5 . 3 . 5',
    verse: `C: E5 - G5 E5 . C5 D5 E5 | F: A5 - - G5 F5 - C5 - | C: E5 - G5 E5 . C5 D5 E5 |
      G: D5 - B4 - G4 - . . | Am: A4 C5 E5 A5 - G5 E5 - | F: F5 - A5 F5 . C5 D5 F5 |
      G: G5 - D5 - F5 E5 D5 B4 | C: C5 - - - - - . .`,
    bridge: `Dm: F5 - F5 E5 D5 - A4 - | Em: G5 - G5 F5 E5 - B4 - | F: A5 - F5 A5 C6 - A5 - |
      G: B5 - G5 - D5 - . .`,
  },
  {
    id: 'porch-light',
    title: 'Porch Light',
    moods: 'calm home evening waltz family',
    stepsAMinute: 190,
    lead: 'piano',
    bass: '1 - - - - -',
    backing: '. . 3 - 5 -',
    verse: `F: A4 - - C5 F5 - | Am: E5 - C5 - A4 - | Bb: D5 - - F5 Bb5 - | F: A5 - - - F5 - |
      Gm: G5 - Bb5 A5 G5 - | Dm: F5 - D5 - A4 - | C: G4 - C5 - E5 G5 | F: F5 - - - - -`,
    bridge: `Dm: A5 - - G5 F5 D5 | Bb: F5 - - D5 Bb4 - | Gm: D5 - G5 - Bb5 - | C: G5 - E5 - C5 -`,
  },
  {
    id: 'night-train',
    title: 'Night Train',
    moods: 'travel city journey moody',
    stepsAMinute: 250,
    lead: 'flute',
    bass: '1 1 . 1 1 . 5 1',
    backing: '5 . 3 . 8 . 3 .',
    verse: `Am: E5 - - A5 - - G5 E5 | Am: C5 - D5 E5 - - . . | F: F5 - - A5 - - G5 F5 |
      G: D5 - B4 D5 - - . . | Am: E5 - - A5 - - B5 C6 | Dm: A5 - F5 D5 - - E5 F5 |
      E: E5 - - B4 - - G#4 B4 | Am: A4 - - - - - . .`,
    bridge: `F: C5 - F5 - A5 - - G5 | C: G5 - E5 - C5 - - . | Dm: D5 - F5 - A5 - - F5 |
      E: G#5 - - - E5 - . .`,
  },
  {
    id: 'first-snow',
    title: 'First Snow',
    moods: 'winter quiet gentle holiday',
    stepsAMinute: 160,
    lead: 'bell',
    bass: '1 - - - 5 - - -',
    backing: '1 5 8 5 3 5 8 5',
    verse: `D: F#5 - A5 - D6 - C#6 A5 | Bm: B5 - F#5 - D5 - - - | G: G5 - B5 - D6 - B5 G5 |
      A: A5 - E5 - C#5 - - - | D: D5 F#5 A5 - F#5 A5 D6 - | G: B5 - - A5 G5 - D5 - |
      A: E5 - A5 G5 E5 - C#5 - | D: D5 - - - - - - -`,
    bridge: `Em: G5 - - F#5 E5 - B5 - | F#m: A5 - - - F#5 - C#6 - | G: D6 - B5 - G5 - B5 - |
      A: C#6 - - - A5 - - -`,
  },
  {
    id: 'picnic-parade',
    title: 'Picnic Parade',
    moods: 'playful friends party march happy',
    stepsAMinute: 270,
    lead: 'pluck',
    bass: '1 . 5 . 1 . 5 .',
    backing: '. 8 . 3 . 8 . 3',
    verse: `G: G4 B4 D5 . D5 E5 D5 B4 | C: C5 E5 G5 . E5 - C5 . | G: B4 D5 G5 . G5 A5 B5 G5 |
      D: A5 . F#5 . D5 - . . | Em: E5 G5 B5 . B5 A5 G5 E5 | C: G5 . E5 . C5 D5 E5 . |
      D: D5 F#5 A5 . A5 G5 F#5 D5 | G: G5 . D5 . G5 - . .`,
    bridge: `C: E5 E5 . G5 E5 . C5 . | G: D5 D5 . G5 D5 . B4 . | Am: C5 E5 A5 . C5 E5 A5 . |
      D: F#5 E5 D5 C5 A4 - . .`,
  },
  {
    id: 'rain-on-the-window',
    title: 'Rain on the Window',
    moods: 'sad slow autumn thoughtful',
    stepsAMinute: 150,
    lead: 'piano',
    bass: '1 - - - - - 5 -',
    backing: '. 5 8 5 3 5 8 5',
    verse: `Dm: . A4 D5 E5 F5 - - E5 | Bb: D5 - - - F5 - D5 - | F: . A4 C5 F5 A5 - - G5 |
      C: E5 - - - G5 - E5 - | Gm: . D5 G5 A5 Bb5 - A5 G5 | Dm: A5 - F5 - D5 - - - |
      A: E5 - - F5 E5 - C#5 - | Dm: D5 - - - - - - -`,
    bridge: `Bb: Bb5 - - A5 F5 - - - | F: A5 - - G5 C5 - - - | Gm: G5 - - F5 D5 - Bb4 - |
      A: A4 - C#5 - E5 - - -`,
  },
  {
    id: 'open-road',
    title: 'Open Road',
    moods: 'adventure travel trip hopeful',
    stepsAMinute: 264,
    lead: 'chip',
    bass: '1 - 1 1 - 1 5 8',
    backing: '8 - - 5 - - 3 -',
    verse: `A: A4 - - E5 - - C#5 E5 | G: D5 - - B4 - - G4 B4 | D: A4 - D5 - F#5 - E5 D5 |
      A: E5 - - - - - . . | A: A5 - - E5 - - C#5 E5 | G: G5 - - D5 - - B4 D5 |
      D: F#5 - A5 - F#5 E5 D5 B4 | A: A4 - - - - - . .`,
    bridge: `F#m: C#5 - F#5 - A5 - - F#5 | D: A5 - - F#5 - - D5 - | Bm: D5 - F#5 - B5 - - A5 |
      E: G#5 - - E5 - - B4 -`,
  },
  {
    id: 'little-lullaby',
    title: 'Little Lullaby',
    moods: 'baby sleep night soft family',
    stepsAMinute: 140,
    lead: 'bell',
    bass: '1 - - 5 - -',
    backing: '. 5 8 3 5 8',
    verse: `Eb: G5 - Bb5 G5 - Eb5 | Ab: Ab5 - C6 Ab5 - - | Eb: G5 - Bb5 Eb6 - Bb5 |
      Bb: F5 - - D5 - - | Cm: Eb5 - G5 C6 - G5 | Fm: Ab5 - G5 F5 - C5 | Bb: D5 - F5 Bb5 - D5 |
      Eb: Eb5 - - - - -`,
    bridge: `Ab: C6 - Bb5 Ab5 - Eb5 | Gm: Bb5 - - G5 - D5 | Fm: F5 - Ab5 C6 - Ab5 |
      Bb: Bb5 - - F5 - -`,
  },
  {
    id: 'low-tide',
    title: 'Low Tide',
    moods: 'beach sea holiday relaxed summer',
    stepsAMinute: 200,
    lead: 'flute',
    bass: '1 - - 5 5 - - 1',
    backing: '3 . 8 . . 5 . 8',
    verse: `Bb: . D5 - F5 - A5 - F5 | Gm: G5 - - D5 - - . . | Cm: . Eb5 - G5 - Bb5 - G5 |
      F: A5 - - F5 - C5 - . | Dm: . F5 - A5 - C6 - A5 | Eb: Bb5 - G5 Eb5 - - F5 G5 |
      F: F5 - - C5 - A4 - C5 | Bb: Bb4 - - - - - . .`,
    bridge: `Eb: G5 - - Bb5 - - G5 - | Dm: F5 - - A5 - - F5 - | Cm: Eb5 - G5 C5 - Eb5 - G5 |
      F: F5 - - - - - . .`,
  },
  {
    id: 'kitchen-dance',
    title: 'Kitchen Dance',
    moods: 'party birthday upbeat fun',
    stepsAMinute: 256,
    lead: 'pluck',
    bass: '1 8 1 8 1 8 5 8',
    backing: '. . 3 . . 5 . 3',
    verse: `Em: E5 . E5 G5 . B5 . G5 | A: A5 . E5 . C#5 E5 . . | Em: E5 . E5 G5 . B5 . D6 |
      A: C#6 . A5 . E5 - . . | C: G5 . G5 E5 . C5 E5 G5 | D: A5 . A5 F#5 . D5 F#5 A5 |
      Bm: B5 . F#5 . D5 B4 D5 F#5 | Em: E5 - . B4 E5 - . .`,
    bridge: `G: B5 - - G5 - - D5 . | D: A5 - - F#5 - - D5 . | C: E5 G5 . E5 G5 . C6 . |
      B: B5 . F#5 . D#5 . B4 .`,
  },
  {
    id: 'two-teacups',
    title: 'Two Teacups',
    moods: 'love tender wedding warm',
    stepsAMinute: 168,
    lead: 'flute',
    bass: '1 - - - 3 - 5 -',
    backing: '3 5 8 - 3 5 8 -',
    verse: `E: B4 - E5 F#5 G#5 - - B5 | G#m: B5 - G#5 - D#5 - - - | A: C#5 - E5 F#5 A5 - - C#6 |
      B: B5 - F#5 - D#5 - - - | C#m: E5 - G#5 - C#6 - B5 G#5 | A: A5 - E5 - C#5 - E5 A5 |
      B: F#5 - - G#5 F#5 - D#5 - | E: E5 - - - - - - -`,
    bridge: `F#m: A5 - - G#5 F#5 - C#5 - | C#m: G#5 - - F#5 E5 - C#5 - | A: E5 - A5 - C#6 - A5 - |
      B: B5 - - - F#5 - - -`,
  },
  {
    id: 'campfire-jig',
    title: 'Campfire Jig',
    moods: 'folk forest outdoors lively dog',
    stepsAMinute: 320,
    lead: 'flute',
    bass: '1 - . 5 - .',
    backing: '. . 8 . . 3',
    verse: `D: D5 F#5 A5 F#5 - D5 | G: B4 D5 G5 B5 - G5 | D: A5 F#5 D5 F#5 G5 A5 |
      A: E5 - C#5 A4 - . | Bm: B4 D5 F#5 B5 - F#5 | G: G5 A5 B5 D5 - G5 | A: A5 G5 E5 C#5 D5 E5 |
      D: D5 - A4 D5 - .`,
    bridge: `G: B5 - B5 B5 A5 G5 | D: A5 - A5 A5 G5 F#5 | Em: G5 E5 B4 E5 F#5 G5 | A: A5 - E5 C#5 - . |
      G: B5 - D6 B5 A5 G5 | D: A5 - D6 A5 G5 F#5 | Em: E5 G5 B5 G5 F#5 E5 | A: C#5 E5 G5 A5 - .`,
  },
];

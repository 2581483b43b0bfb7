// Real speech, and a recognizer that owes nothing to the app: both from Debian's pocketsphinx.
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

const DATA = process.env.SPHINX_DATA ?? '/usr/share/pocketsphinx/test/data';

/** ffmpeg's options for reading a recording of someone who says `SPOKEN`. */
export const SPEECH_INPUT = ['-f', 's16le', '-ar', '16000', '-i', `${DATA}/goforward.raw`];
export const SPOKEN = 'go forward ten meters';

/** Write 16-bit mono samples at 16 kHz to `input`. Each phrase is reported at the pause after it. */
export function startSphinx(onPhrase) {
  // It opens its input by name, which Node's own kind of pipe does not allow.
  const child = spawn('sh', [
    '-c',
    'cat | pocketsphinx_continuous -infile /dev/stdin -logfn /dev/null',
  ]);
  createInterface(child.stdout).on('line', (phrase) => phrase && onPhrase(phrase));
  return { input: child.stdin, ended: new Promise((resolve) => child.on('close', resolve)) };
}

import type { OnSoFar, Recording, Take } from './types';

const PIECE_MS = 1000;
/** Best first: phones play MP4, and a browser that cannot write it picks its own format. */
const FORMATS = {
  audio: ['audio/mp4;codecs=mp4a.40.2', 'audio/mp4'],
  video: ['video/mp4;codecs=avc1,mp4a.40.2', 'video/mp4'],
};

export function recordStream(stream: MediaStream, onSoFar: OnSoFar): Recording {
  const kind = stream.getVideoTracks().length > 0 ? 'video' : 'audio';
  const recorder = new MediaRecorder(stream, {
    mimeType: FORMATS[kind].find((format) => MediaRecorder.isTypeSupported(format)),
    videoBitsPerSecond: 2_000_000,
    // An MP4 is handed over one key frame at a time.
    videoKeyFrameIntervalDuration: PIECE_MS,
  } as MediaRecorderOptions);
  const pieces: Blob[] = [];
  function soFar(): Take {
    const mimeType = pieces[0]!.type.split(';')[0]!;
    const uri = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
    return { uri, mimeType, words: null };
  }
  recorder.ondataavailable = ({ data }) => {
    if (data.size === 0) return;
    pieces.push(data);
    // The first piece may be no more than a header.
    if (pieces.length > 1 && recorder.state === 'recording') onSoFar(soFar());
  };
  const finished = new Promise<Take>((resolve, reject) => {
    recorder.onstop = () =>
      pieces.length > 0 ? resolve(soFar()) : reject(new Error('Nothing was recorded'));
  });
  recorder.start(PIECE_MS);
  return { finished, stop: () => recorder.stop() };
}

export function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

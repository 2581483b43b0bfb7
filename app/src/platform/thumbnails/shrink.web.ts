import type { Original } from './thumbnail';

const MOST_SEEK_MS = 15_000;

let worker: Worker | undefined;

async function frameOf(uri: string, second: number): Promise<ImageBitmap> {
  const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto' });
  try {
    await new Promise((resolve, reject) => {
      const fail = (): void => reject(new Error('The video has no frame'));
      video.onloadeddata = () => (video.currentTime = second);
      video.onseeked = resolve;
      video.onerror = fail;
      video.src = uri;
      setTimeout(fail, MOST_SEEK_MS);
    });
    return await createImageBitmap(video);
  } finally {
    // Frees the decoder now, since a browser has few.
    video.removeAttribute('src');
    video.load();
  }
}

export async function shrink({ uri, second }: Original): Promise<string> {
  const source = second === null ? await (await fetch(uri)).blob() : await frameOf(uri, second);
  const { port1, port2 } = new MessageChannel();
  worker ??= new Worker(new URL('./shrinkWorker', window.location.href));
  worker.postMessage(source, source instanceof Blob ? [port2] : [port2, source]);
  const { data } = await new Promise<MessageEvent>((resolve) => (port1.onmessage = resolve));
  port1.close();
  if (!(data instanceof Blob)) throw data;
  return URL.createObjectURL(data);
}

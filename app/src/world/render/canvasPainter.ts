// Paints every scene of a browser's page on time, whatever its main thread is doing.
import { CUTOUT_LENGTH, REPEATS, type PaintingOrder } from './canvasProtocol';
import { imageDataOf } from './imageData';

/** Canvas pixels to an art pixel while a photo is in view. */
const PHOTO_DETAIL = 4;

interface Picture {
  art: OffscreenCanvas;
  pattern?: CanvasPattern;
  photo?: ImageBitmap;
}

interface Frame {
  time: number;
  cutouts: Float32Array;
  /** Held here, since the page may forget a picture while its frame still waits. */
  pictures: Picture[];
}

interface Scene {
  context: OffscreenCanvasRenderingContext2D;
  width: number;
  height: number;
  origin: number;
  waiting: Frame[];
  shown?: Frame;
  timer?: ReturnType<typeof setTimeout>;
}

const pictures = new Map<number, Picture>();
const scenes = new Map<number, Scene>();

function artOf(image: ImageData): OffscreenCanvas {
  const art = new OffscreenCanvas(image.width, image.height);
  art.getContext('2d')!.putImageData(image, 0, 0);
  return art;
}

function paint({ context, width, height }: Scene, frame: Frame): void {
  const detail = frame.pictures.some(({ photo }) => photo) ? PHOTO_DETAIL : 1;
  const { canvas } = context;
  if (canvas.width !== width * detail || canvas.height !== height * detail) {
    Object.assign(canvas, { width: width * detail, height: height * detail });
  }
  context.resetTransform();
  context.clearRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingEnabled = false;
  frame.pictures.forEach((picture, index) => {
    const { art, photo } = picture;
    const [x, y, opacity, repeat] = frame.cutouts.subarray(index * CUTOUT_LENGTH + 1);
    context.setTransform(detail, 0, 0, detail, x! * detail, y! * detail);
    context.globalAlpha = opacity!;
    if (!repeat) return context.drawImage(photo ?? art, 0, 0, art.width, art.height);
    context.fillStyle = picture.pattern ??= context.createPattern(art, 'repeat')!;
    if (REPEATS[repeat] === 'both') context.fillRect(-x!, -y!, width, height);
    else context.fillRect(-x!, 0, width, art.height);
  });
}

function play(scene: Scene): void {
  clearTimeout(scene.timer);
  const now = performance.now() - scene.origin;
  const dueCount = scene.waiting.filter(({ time }) => time <= now).length;
  const due = scene.waiting.splice(0, dueCount).at(-1);
  if (due) paint(scene, (scene.shown = due));
  const [next] = scene.waiting;
  if (next) scene.timer = setTimeout(() => play(scene), Math.ceil(next.time - now));
}

export function obey(order: PaintingOrder): void {
  if (order.type === 'picture') {
    pictures.set(order.picture, { art: artOf(imageDataOf(order)) });
  } else if (order.type === 'photo') {
    const picture = pictures.get(order.picture)!;
    picture.photo = order.photo;
    for (const scene of scenes.values()) {
      if (scene.shown?.pictures.includes(picture)) paint(scene, scene.shown);
    }
  } else if (order.type === 'forget') {
    pictures.delete(order.picture);
  } else if (order.type === 'open') {
    const context = order.canvas.getContext('2d')!;
    scenes.set(order.scene, { context, width: 0, height: 0, origin: 0, waiting: [] });
  } else {
    direct(scenes.get(order.scene)!, order);
  }
}

function direct(
  scene: Scene,
  order: Extract<PaintingOrder, { type: 'start' | 'frames' | 'close' }>,
): void {
  if (order.type === 'frames') {
    for (const { time, cutouts } of order.frames) {
      const serials = [...cutouts].filter((_, at) => at % CUTOUT_LENGTH === 0);
      scene.waiting.push({ time, cutouts, pictures: serials.map((at) => pictures.get(at)!) });
    }
  } else if (order.type === 'start') {
    const { width, height, time } = order;
    Object.assign(scene, { width, height, origin: performance.now() - time, waiting: [] });
  } else {
    scene.waiting = [];
    scenes.delete(order.scene);
  }
  play(scene);
}

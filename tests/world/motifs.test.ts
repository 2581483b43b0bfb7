import { MOTIFS, TONES } from '@core/story/vocabulary';
import { sceneOf } from '@/world/motifs/catalogue';
import { drawEmblem, EMBLEM_ROWS, EMBLEM_SIZE } from '@/world/motifs/emblem';
import { painted } from '@/world/motifs/paints';

const piecesOf = ({ props, avatar, named }) => [
  ...props,
  ...(avatar.props ?? []),
  ...(named.props ?? []),
];

test('every motif has an emblem of its own that fits the board', () => {
  for (const motif of MOTIFS) {
    const { width, height } = painted(EMBLEM_ROWS[motif]);
    expect([motif, Math.max(width, height) <= EMBLEM_SIZE]).toEqual([motif, true]);
  }
  expect(new Set(MOTIFS.map((motif) => drawEmblem(motif).cells.join())).size).toBe(MOTIFS.length);
});

test('every scene has a prop, and no two props share the name that they are cached by', () => {
  const drawings = new Map();
  for (const motif of MOTIFS) {
    expect(piecesOf(sceneOf(motif, 'plain')).length).toBeGreaterThan(0);
    for (const { art } of TONES.flatMap((tone) => piecesOf(sceneOf(motif, tone)))) {
      expect(drawings.get(art.name) ?? art).toBe(art);
      drawings.set(art.name, art);
    }
  }
});

test('nothing bounces, cheers or flies in the scene of a heavy memory', () => {
  for (const motif of MOTIFS) {
    const scene = sceneOf(motif, 'heavy');
    const poses = [scene.avatar.pose, scene.named.pose, scene.onlookers];
    expect(['bow', 'comfort', 'farewell', 'sulk']).toEqual(expect.arrayContaining(poses));
    const moving = piecesOf(scene).filter(({ art, toX }) => art.paint().length > 1 || toX);
    expect(moving).toEqual([]);
  }
});

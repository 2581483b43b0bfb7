import { randomUUID } from 'node:crypto';
import { STARTING_LOOK } from '@core/looks';

const AT = '2026-03-14T09:00:00.000Z';

export const sampleMemory = (fields = {}) => ({
  id: `2026-03-${randomUUID()}`,
  kind: 'text',
  date: '2026-03-14',
  createdOn: '2026-03-14',
  title: '',
  body: 'Walked to the lake.',
  transcript: null,
  mediaRefs: [],
  songId: null,
  capsule: null,
  createdAt: AT,
  updatedAt: AT,
  ...fields,
});

export const sampleCapsule = (wrappedKey = null) =>
  sampleMemory({
    id: '2026-03-capsule',
    kind: 'capsule',
    body: '',
    capsule: {
      openAt: '2030-01-01',
      sealedAt: AT,
      ciphertext: 'AAAA',
      plaintextBytes: 1,
      wrappedKey,
    },
  });

export const samplePhoto = (id = randomUUID()) => ({
  id,
  source: 'copied',
  type: 'photo',
  mimeType: 'image/png',
  localId: null,
  installId: null,
  cloudKey: null,
  durationSec: null,
});

export const sampleAvatar = (look = {}, hatsByYear = {}) => ({
  id: 'avatar',
  look: { ...STARTING_LOOK, ...look },
  hatsByYear,
});

export const sampleHomes = (fields = {}) => ({
  id: 'homes',
  currentPlace: 'beach',
  residences: [],
  ...fields,
});

export const samplePerson = (fields = {}) => ({
  id: randomUUID(),
  kind: 'friend',
  name: 'Sam',
  look: STARTING_LOOK,
  startDate: '2020-01-01',
  endDate: null,
  ended: false,
  ...fields,
});

export const sampleReply = (sourceIds) => ({
  id: `2026-${randomUUID()}`,
  year: 2026,
  role: 'past',
  text: 'I walked to the lake.',
  createdAt: AT,
  sourceIds,
});

/** An entry of `changes` in `PUT /backup/memories`. */
export const saving = (data, baseRev = 0, type = 'memory') => ({
  record: { type, id: data.id, data },
  baseRev,
  changeId: randomUUID(),
});

export const deleting = ({ id }, baseRev = 0) => ({
  record: { type: 'memory', id, data: null },
  baseRev,
  changeId: randomUUID(),
});

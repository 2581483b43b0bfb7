import { seededRandom } from '@core/random';
import { randomLook } from '@/world/figures/randomLook';

/** As many as the stage holds beside the avatar. */
export function fullCompany() {
  const random = seededRandom(5);
  const people = ['a', 'b', 'c', 'd', 'e'].map((id) => {
    return { id, name: id, species: 'human', look: randomLook(random), hat: 'none' };
  });
  return [
    ...people,
    { id: 'dog', name: 'dog', species: 'dog', look: { shape: 'retriever', coat: 'golden' } },
    { id: 'cat', name: 'cat', species: 'cat', look: { shape: 'fluffy', coat: 'grey' } },
  ];
}

import { type ActivityName, type Role } from '../chapter/plan';
import { butterflies } from './butterflies';
import { campfireNap } from './campfire';
import { congaLine } from './congaLine';
import { danceParty } from './danceParty';
import { fetchBall } from './fetch';
import { groupPhoto } from './groupPhoto';
import { highFives } from './highFives';
import { movingDay } from './movingDay';
import { picnic } from './picnic';
import { tag } from './tag';
import { theWave } from './theWave';
import type { Script, Troupe } from './Troupe';

/** Who has to be there besides the avatar. */
type Need = 'nobody' | 'anyone' | 'person' | 'twoPeople' | 'pet';

export const ACTIVITIES: Record<ActivityName, { needs: Need; script: Script }> = {
  picnic: { needs: 'nobody', script: picnic },
  danceParty: { needs: 'anyone', script: danceParty },
  groupPhoto: { needs: 'anyone', script: groupPhoto },
  highFives: { needs: 'person', script: highFives },
  theWave: { needs: 'twoPeople', script: theWave },
  congaLine: { needs: 'twoPeople', script: congaLine },
  tag: { needs: 'person', script: tag },
  fetch: { needs: 'pet', script: fetchBall },
  butterflies: { needs: 'pet', script: butterflies },
  campfireNap: { needs: 'pet', script: campfireNap },
};

export function canDo(activity: ActivityName, company: readonly Role[]): boolean {
  const people = company.filter(({ species }) => species === 'human').length;
  return {
    nobody: true,
    anyone: company.length > 0,
    person: people >= 1,
    twoPeople: people >= 2,
    pet: company.length > people,
  }[ACTIVITIES[activity].needs];
}

export function perform(activity: ActivityName | 'movingDay', troupe: Troupe): number {
  troupe.ready();
  return (activity === 'movingDay' ? movingDay : ACTIVITIES[activity].script)(troupe);
}

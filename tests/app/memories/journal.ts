import { disk } from '../../fakes/fileSystem';
import { openTestScope, scope } from '../scope';

let opened = 0;

/** Gives each test an empty journal of its own. */
export function withFreshJournal() {
  beforeEach(() => {
    disk.reset();
    return openTestScope(`journal${opened++}`);
  });
  afterEach(() => scope.end());
}

export const allMemories = () => scope.journal.memoriesIn('');
export const mediaFiles = () => [...disk.files.keys()].filter((uri) => uri.includes('/media/'));

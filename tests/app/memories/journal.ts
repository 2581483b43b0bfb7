import { closeJournal, currentJournal, openJournal } from '@/journal/store';
import { disk } from '../../fakes/fileSystem';

let opened = 0;

/** Gives each test an empty journal of its own. */
export function withFreshJournal() {
  beforeEach(() => {
    disk.reset();
    return openJournal(`journal${opened++}`);
  });
  afterEach(closeJournal);
}

export const allMemories = () => currentJournal().memoriesIn('');
export const mediaFiles = () => [...disk.files.keys()].filter((uri) => uri.includes('/media/'));

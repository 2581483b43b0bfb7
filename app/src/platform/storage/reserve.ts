// Room that is held back, so that something can still be deleted on a phone that is full.
import { openFolder } from './files';

const FOLDER = 'device/reserve';
const NAME = 'room';
const BYTES = 256 * 1024;

const isHeld = async (): Promise<boolean> => (await openFolder(FOLDER).list()).has(NAME);

export async function keepReserve(): Promise<void> {
  if (!(await isHeld())) await openFolder(FOLDER).write(NAME, ' '.repeat(BYTES));
}

/** False if there was none. */
export async function spendReserve(): Promise<boolean> {
  if (!(await isHeld())) return false;
  await openFolder(FOLDER).remove(NAME);
  return true;
}

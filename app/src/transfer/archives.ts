// Loaded on demand, since the zip library is large and most days need none.
export { importArchive } from './importArchive';
export { writeArchive } from './writeArchive';

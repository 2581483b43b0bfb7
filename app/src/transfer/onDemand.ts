// Loaded on demand, since the zip, CSV and Markdown libraries are large and most days need none.
export { importFile } from './importFile';
export { importFromJournal } from './importFromJournal';
export { writeArchive } from './writeArchive';

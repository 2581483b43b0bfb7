// Writes contact sheets to art/, and the pictures that the app and the docs take from the same art.
import { writeActivitySheets } from './activitySheets';
import { writeFigureSheets } from './figureSheets';
import { writeIcons } from './icons';
import { writeEmblems, writeMotifSheets } from './motifSheets';
import { writePlaceSheets, writePlacesOverview } from './placeSheets';

const SHEETS = 'art';

writePlaceSheets(SHEETS);
writeFigureSheets(SHEETS);
writeActivitySheets(SHEETS);
writeMotifSheets(SHEETS);
writeEmblems('docs/images/emblems.png');
writePlacesOverview('docs/images/places.png');
writeIcons('app/assets');
console.log(`Wrote the sheets to ${SHEETS}/, the icons to app/assets/ and docs/images/`);

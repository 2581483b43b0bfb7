// Writes contact sheets to art/, and the pictures that the app and the docs take from the same art.
import { writeActivitySheets } from './activitySheets';
import { writeFigureSheets } from './figureSheets';
import { writeIcons } from './icons';
import { writePlaceSheets, writePlacesOverview } from './placeSheets';

const SHEETS = 'art';

writePlaceSheets(SHEETS);
writeFigureSheets(SHEETS);
writeActivitySheets(SHEETS);
writePlacesOverview('docs/images/places.png');
writeIcons('app/assets');
console.log(`Wrote the sheets to ${SHEETS}/, the icons to app/assets/ and docs/images/places.png`);

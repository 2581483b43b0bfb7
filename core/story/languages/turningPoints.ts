// Languages with no word list of their own still have their greatest days found. These few phrases
// give a memory weight, and make a death heavy. They give no motif, and never make it bright.
import { fold } from '../../search';
import type { Cues } from './language';

const DEATHS = [
  'fallecio|fallecido|fallecida|entierro|velatorio|tanatorio, murio|muerto mi|el|la? abuelo|abuela|padre|madre|papa|mama|hermano|hermana|tio|tia, abuelo|abuela|padre|madre|papa|mama|hermano|hermana|tio|tia ~ murio|muerto',
  'faleceu|enterro|velorio, avo|pai|mae|irmao|irma ~ morreu',
  'decede|decedee|enterrement|obseques, pere|mere|papa|maman|papi|papy|mamie|frere|soeur ~ est mort|morte',
  'funerale, nonno|nonna|papa|mamma|padre|madre ~ morto|morta|mancato|mancata, morto|morta ~ nonno|nonna|papa|mamma|padre|madre',
  'gestorben|verstorben|beerdigung|trauerfeier',
  'overleden|begrafenis|uitvaart',
  'умер|умерла|скончался|скончалась|похороны',
  'توفي|توفيت|جنازة|درگذشت|خاکسپاری, فوت کرد',
  '去世|过世|過世|葬礼|葬禮|葬式|他界, 亡 くなった|くなりました',
  '돌아가셨다|돌아가셨어요|장례식',
];

const EVENTS = [
  'murio|nacio|adoptamos|adopte, nos casamos|mudamos, me case|mude|gradue, ha nacido, nuevo trabajo, trabajo nuevo',
  'morreu|nasceu|casamos|casei|adotamos|adotei, me formei, novo emprego',
  "naissance|demenagement|demenage, est nee, sommes maries|mariees, nouveau travail|boulot|poste, j'ai|avons adopte",
  'sposati|sposate|trasloco|laureato|laureata|adottato, e nato|nata, nuovo lavoro',
  'geboren|geheiratet|umgezogen|eingezogen|adoptiert, neuen|neuer job, neue|neuen stelle',
  'getrouwd|verhuisd|afgestudeerd, nieuwe baan',
  'родился|родилась|поженились|переехали, новая|новой работа|работе',
  'تزوجت|تزوجنا|ولدت, دنیا آمد, ازدواج کردیم|کردم',
  '结婚|結婚|出生|搬家|毕业|畢業|卒業|転職|入职, 生 まれた|まれました',
  '결혼했다|태어났다|이사했다|졸업했다',
];

export const TURNING_POINTS: Cues = {
  classes: {},
  formsOf: (word) => [word],
  motifs: {},
  grave: fold(DEATHS.join()),
  milestone: fold([...DEATHS, ...EVENTS].join()),
  sad: '',
  low: '',
  glad: '',
  pleasant: '',
};

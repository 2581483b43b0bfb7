// What journals and spreadsheets call the parts of an entry. The likeliest name comes first.
const listed = (names: string): string[] => names.split(/\s+/);

export const FIELD_NAMES = {
  date: listed(`fulldate date entrydate journaldate datejournal datetime creationdate createdat created
    createdon createddate datecreated timestamp day when datum fecha data`),
  time: listed('time'),
  title: listed('title notetitle entrytitle subject heading headline titel titre titulo titolo'),
  text: listed(`body text entry entrytext content note notes journal journalentry diary memory
    description message texte texto testo eintrag notiz`),
};

/** "Note_Title ", "noteTitle" and "Note title" are one name. */
export const plainName = (name: string): string =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\s_.:"\u0300-\u036f-]/g, '');

export const isDateName = (name: string): boolean => FIELD_NAMES.date.includes(plainName(name));

const isWordsName = (name: string): boolean =>
  [...FIELD_NAMES.text, ...FIELD_NAMES.title].includes(plainName(name));

export const namesAnEntry = (names: string[]): boolean =>
  names.some(isDateName) && names.some(isWordsName);

// The homes as they are being typed, and what stands in the way of saving them.
import { z } from 'zod';
import type { Abode } from '@core/homes';
import { STARTING_PLACE, type PlaceId } from '@core/looks';
import { placeSchema } from '@core/lookSchemas';
import { withOptional } from '@core/optionalFields';
import { formerPlaceSchema, idSchema, type Homes, type Residence } from '@core/records';
import { readOptionalYear, readYear, type YearProblem, type YearRange } from '@core/typedTime';
import { t } from '@/strings';

const hemisphereSchema = z.enum(['north', 'south']).nullable();

const homeDraftSchema = z.object({
  id: idSchema,
  place: placeSchema,
  start: z.string(),
  end: z.string(),
  name: z.string().default(''),
  hemisphere: hemisphereSchema.default(null),
  confirmed: z.boolean().default(false),
});
export const placesFormSchema = z.object({
  currentPlace: placeSchema,
  /** These two are blank while one of `homes` is the present home, which has its own. */
  currentName: z.string(),
  currentHemisphere: hemisphereSchema,
  homes: z.array(homeDraftSchema),
  formerPlaces: z.array(formerPlaceSchema),
});

export type HomeDraft = z.infer<typeof homeDraftSchema>;
export type PlacesForm = z.infer<typeof placesFormSchema>;
export type Details = Pick<HomeDraft, 'name' | 'hemisphere'>;

export function toDraft(home: Residence): HomeDraft {
  return {
    id: home.id,
    place: home.place,
    start: String(home.startYear),
    end: String(home.endYear ?? ''),
    name: home.name ?? '',
    hemisphere: home.hemisphere ?? null,
    confirmed: home.confirmed ?? false,
  };
}

export function formOf(homes: Homes | null): PlacesForm {
  const own = homes?.residences.some(({ endYear }) => endYear === null) ? null : homes;
  return {
    currentPlace: homes?.currentPlace ?? STARTING_PLACE,
    currentName: own?.currentName ?? '',
    currentHemisphere: own?.currentHemisphere ?? null,
    homes: homes?.residences.map(toDraft) ?? [],
    formerPlaces: homes?.formerPlaces ?? [],
  };
}

export function withReplaced(homes: HomeDraft[], id: string, others: HomeDraft[]): HomeDraft[] {
  return homes.flatMap((home) => (home.id === id ? others : home));
}

const presentHomeIn = ({ homes, currentPlace }: PlacesForm): HomeDraft | undefined =>
  homes.find(({ place, end }) => place === currentPlace && end.trim() === '');

export function presentDetails(form: PlacesForm): Details {
  const home = presentHomeIn(form);
  return {
    name: home?.name || form.currentName,
    hemisphere: home?.hemisphere ?? form.currentHemisphere,
  };
}

export function withPresentDetails(form: PlacesForm, details: Details): Partial<PlacesForm> {
  const home = presentHomeIn(form);
  if (!home) return { currentName: details.name, currentHemisphere: details.hemisphere };
  const homes = withReplaced(form.homes, home.id, [{ ...home, ...details }]);
  return { homes, currentName: '', currentHemisphere: null };
}

/** A new place does not take over the name and seasons of the saved one. */
export function withCurrentPlace(form: PlacesForm, saved: PlacesForm, place: PlaceId): PlacesForm {
  if (place === form.currentPlace) return form;
  if (place === saved.currentPlace) {
    const currentName = form.currentName || saved.currentName;
    const currentHemisphere = form.currentHemisphere ?? saved.currentHemisphere;
    return { ...form, currentPlace: place, currentName, currentHemisphere };
  }
  const isSaved = (field: 'currentName' | 'currentHemisphere'): boolean =>
    form.currentPlace === saved.currentPlace && form[field] === saved[field];
  return {
    ...form,
    currentPlace: place,
    currentName: isSaved('currentName') ? '' : form.currentName,
    currentHemisphere: isSaved('currentHemisphere') ? null : form.currentHemisphere,
  };
}

export function chosenAbode(form: PlacesForm): Abode {
  const { name, hemisphere } = presentDetails(form);
  return { place: form.currentPlace, name: name.trim() || null, hemisphere };
}

export type HomeProblems = { start?: YearProblem; end?: YearProblem | 'beforeStart' };

export function readDraft(
  { id, place, start, end, name, hemisphere, confirmed }: HomeDraft,
  range: YearRange,
  saved?: Residence,
): { residence?: Residence; problems: HomeProblems } {
  const [startYear, endYear] = [readYear(start, range), readOptionalYear(end, range)];
  if (typeof startYear === 'string' || typeof endYear === 'string') {
    const problemIn = (year: typeof endYear): YearProblem | undefined =>
      typeof year === 'string' ? year : undefined;
    return { problems: { start: problemIn(startYear), end: problemIn(endYear) } };
  }
  if (endYear !== null && endYear < startYear) return { problems: { end: 'beforeStart' } };
  const residence = withOptional<Residence>(
    { ...saved, id, place, startYear, endYear },
    { name: name.trim() || null, hemisphere, confirmed },
  );
  return { residence, problems: {} };
}

export const nameOfHome = ({ place, name }: Abode): string =>
  name?.trim() || t(`places.names.${place}`);

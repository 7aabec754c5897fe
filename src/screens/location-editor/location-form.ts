import { parseCoordinates } from '@/domain/geodesy/parse-coordinates';
import {
  type LocationDraft,
  locationDraftSchema,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  type TextIssue,
} from '@/domain/locations/location';
import { countCodePoints } from '@/domain/text/code-points';
import { formatCoordinates, PRECISE_COORDINATE_DIGIT_COUNT } from '@/helpers/format-angle';
import { formatNumber } from '@/helpers/format-number';
import { t } from '@/i18n';

export interface LocationForm {
  name: string;
  coordinates: string;
  notes: string;
  isHome: boolean;
}

export interface FormValidation {
  /** Null while any field has an error. */
  draft: LocationDraft | null;
  errors: Record<'name' | 'coordinates' | 'notes', string | null>;
}

export const toLocationForm = ({ name, notes, isHome, lat, lon }: LocationDraft): LocationForm => ({
  name,
  coordinates: formatCoordinates({ lat, lon }, PRECISE_COORDINATE_DIGIT_COUNT),
  notes,
  isHome,
});

const validateText = (field: 'name' | 'notes', text: string, maxLength: number): string | null => {
  const issue = locationDraftSchema.shape[field].safeParse(text).error?.issues[0];
  if (!issue) return null;
  return t(`locations.editor.errors.${issue.message as TextIssue}`, {
    max: formatNumber(maxLength),
    length: formatNumber(countCodePoints(text)),
  });
};

/** Untouched coordinates keep the full precision of `initialDraft`, which the field shows rounded. */
export const validateLocationForm = (form: LocationForm, initialDraft: LocationDraft): FormValidation => {
  const isUntouched = form.coordinates === toLocationForm(initialDraft).coordinates;
  const coordinates = isUntouched ? initialDraft : parseCoordinates(form.coordinates);
  return {
    draft:
      locationDraftSchema.safeParse({ ...form, lat: coordinates?.lat, lon: coordinates?.lon }).data ?? null,
    errors: {
      name: validateText('name', form.name, MAX_NAME_LENGTH),
      coordinates: coordinates ? null : t('locations.editor.errors.coordinates'),
      notes: validateText('notes', form.notes, MAX_NOTES_LENGTH),
    },
  };
};

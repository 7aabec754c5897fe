import {
  type AlignmentCriteria,
  alignmentCriteriaSchema,
  ALTITUDE_LIMITS_DEG,
  AZIMUTH_LIMITS_DEG,
  PHASE_PRESETS,
  TOLERANCE_LIMITS_DEG,
} from '@/domain/search/alignment-criteria';
import { parseNumber } from '@/helpers/format-number';
import { t } from '@/i18n';

import { parseBearingDeg, toBearingText, toNumberText } from '../number-text';

const PERCENT_LIMITS = { min: 0, max: 100 };

const FIELD_LIMITS = {
  azimuth: AZIMUTH_LIMITS_DEG,
  azTol: TOLERANCE_LIMITS_DEG,
  altMin: ALTITUDE_LIMITS_DEG,
  altMax: ALTITUDE_LIMITS_DEG,
  phaseMin: PERCENT_LIMITS,
  phaseMax: PERCENT_LIMITS,
};

export type NumberFieldName = keyof typeof FIELD_LIMITS;

/** The form's text: the azimuth follows the north reference, and the phase is a percentage. */
export type CriteriaDraft = Record<NumberFieldName, string> & Pick<AlignmentCriteria, 'target' | 'priority'>;

export const toPhaseDraft = ({
  phaseMin,
  phaseMax,
}: Pick<AlignmentCriteria, 'phaseMin' | 'phaseMax'>): Pick<CriteriaDraft, 'phaseMin' | 'phaseMax'> => ({
  phaseMin: toNumberText(phaseMin * 100),
  phaseMax: toNumberText(phaseMax * 100),
});

export const toDraft = (criteria: AlignmentCriteria, northOffsetDeg: number | null): CriteriaDraft => ({
  target: criteria.target,
  priority: criteria.priority,
  azimuth: toBearingText(criteria.azimuth, northOffsetDeg),
  azTol: toNumberText(criteria.azTol),
  altMin: toNumberText(criteria.altMin),
  altMax: toNumberText(criteria.altMax),
  ...toPhaseDraft(criteria),
});

const parseFraction = (percentText: string): number => (parseNumber(percentText) ?? NaN) / 100;

interface ParsedDraft {
  criteria: AlignmentCriteria | undefined;
  errors: Partial<Record<NumberFieldName, string>>;
}

export const parseDraft = (draft: CriteriaDraft, northOffsetDeg: number | null): ParsedDraft => {
  const phase = { phaseMin: parseFraction(draft.phaseMin), phaseMax: parseFraction(draft.phaseMax) };
  const { data, error } = alignmentCriteriaSchema.safeParse({
    ...draft,
    azimuth: parseBearingDeg(draft.azimuth, northOffsetDeg),
    azTol: parseNumber(draft.azTol),
    altMin: parseNumber(draft.altMin),
    altMax: parseNumber(draft.altMax),
    // The sun's form hides the phase, so an invalid phase must not block its search.
    ...(draft.target === 'sun' ? PHASE_PRESETS.any : phase),
  });

  const errors: ParsedDraft['errors'] = {};
  for (const { code, path } of error?.issues ?? []) {
    const name = path[0] as NumberFieldName;
    const orderMessage = t(name === 'altMax' ? 'find.form.altitudeOrder' : 'find.form.phaseOrder');
    errors[name] ??= code === 'custom' ? orderMessage : t('common.numberOutOfRange', FIELD_LIMITS[name]);
  }
  return { criteria: data, errors };
};

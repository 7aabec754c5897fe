import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Chip } from '@/components/controls/Chip';
import { DiscBodyControl } from '@/components/controls/DiscBodyControl';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import type { TextFieldProps } from '@/components/forms/TextField';
import { type AlignmentCriteria, PHASE_PRESETS } from '@/domain/search/alignment-criteria';
import { findDateRangeError, resolvePeriod } from '@/domain/search/search-period';
import { useNorthOffsetDeg } from '@/hooks/use-declination';
import { t } from '@/i18n';
import { updateFindState, useFindStore } from '@/stores/find.store';
import { useSettingsStore } from '@/stores/settings.store';

import { NumberField } from '../NumberField';
import { QuerySheet } from '../QuerySheet';
import { useTodayDate } from '../use-today-date';
import {
  type CriteriaDraft,
  type NumberFieldName,
  parseDraft,
  toDraft,
  toPhaseDraft,
} from './criteria-draft';
import { PeriodFields } from './PeriodFields';

const PRIORITIES = ['azimuth', 'altitude'] as const;
const PRESET_NAMES = Object.keys(PHASE_PRESETS) as (keyof typeof PHASE_PRESETS)[];

interface AlignmentFormProps {
  savedCriteria: AlignmentCriteria;
  onClose: () => void;
}

export const AlignmentForm = ({ savedCriteria, onClose }: AlignmentFormProps): ReactElement => {
  const northOffsetDeg = useNorthOffsetDeg();
  const refraction = useSettingsStore((state) => state.refraction);
  const savedDraft = toDraft(savedCriteria, northOffsetDeg);
  const savedPeriod = useFindStore((state) => state.period);
  const [draft, setDraft] = useState(savedDraft);
  const [period, setPeriod] = useState(savedPeriod);
  const dates = resolvePeriod(period, useTodayDate());
  const { criteria, errors } = parseDraft(draft, northOffsetDeg);

  const updateDraft = (changes: Partial<CriteriaDraft>): void => setDraft({ ...draft, ...changes });
  const bindField = (name: NumberFieldName): Omit<TextFieldProps, 'label'> => ({
    value: draft[name],
    error: errors[name],
    onChangeText: (text) => updateDraft({ [name]: text }),
  });

  return (
    <QuerySheet
      title={t('find.form.title')}
      isValid={criteria !== undefined && findDateRangeError(dates) === null}
      hasChanges={JSON.stringify([draft, period]) !== JSON.stringify([savedDraft, savedPeriod])}
      onSubmit={() => criteria && updateFindState({ criteria, period })}
      onClose={onClose}
    >
      <DiscBodyControl value={draft.target} onChange={(target) => updateDraft({ target })} />
      <View className="flex-row gap-3">
        <NumberField
          label={t(northOffsetDeg === null ? 'find.form.azimuth' : 'find.form.magneticAzimuth')}
          {...bindField('azimuth')}
        />
        <NumberField label={t('find.form.tolerance')} suffix="± °" {...bindField('azTol')} />
      </View>
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          <NumberField isSigned label={t('find.form.altMin')} {...bindField('altMin')} />
          <NumberField isSigned label={t('find.form.altMax')} {...bindField('altMax')} />
        </View>
        <AppText variant="caption" color="secondary">
          {t(refraction ? 'find.form.apparent' : 'find.form.geometric')}
        </AppText>
      </View>
      {draft.target === 'moon' && (
        <View>
          <View className="flex-row gap-3">
            <NumberField label={t('find.form.phaseMin')} suffix="%" {...bindField('phaseMin')} />
            <NumberField label={t('find.form.phaseMax')} suffix="%" {...bindField('phaseMax')} />
          </View>
          <View className="flex-row flex-wrap gap-x-2">
            {PRESET_NAMES.map((name) => {
              const preset = toPhaseDraft(PHASE_PRESETS[name]);
              return (
                <Chip
                  key={name}
                  label={t(`find.form.preset.${name}`)}
                  isSelected={preset.phaseMin === draft.phaseMin && preset.phaseMax === draft.phaseMax}
                  onPress={() => updateDraft(preset)}
                />
              );
            })}
          </View>
        </View>
      )}
      <PeriodFields period={period} dates={dates} onChange={setPeriod} />
      <View className="gap-1.5">
        <AppText variant="label">{t('find.form.priorityTitle')}</AppText>
        <SegmentedControl
          options={PRIORITIES.map((value) => ({ value, label: t(`find.form.priority.${value}`) }))}
          value={draft.priority}
          onChange={(priority) => updateDraft({ priority })}
        />
        <AppText variant="caption" color="secondary">
          {t(`find.form.priorityHelp.${draft.priority}`)}
        </AppText>
      </View>
    </QuerySheet>
  );
};

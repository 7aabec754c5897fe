import { type ReactElement, useState } from 'react';

import { SHORT_UNITS } from '@/helpers/format-length';
import { formatNumber, parseNumber } from '@/helpers/format-number';
import { t } from '@/i18n';
import { useSettingsStore } from '@/stores/settings.store';

import { TextField } from './TextField';

interface HeightFieldProps {
  label: string;
  valueM: number;
  limitsM: { min: number; max: number };
  /** Called with each valid value as it is typed. */
  onChange: (valueM: number) => void;
  helpText?: string;
  autoFocus?: boolean;
}

/** Edits a height in the units of Settings. Invalid text shows its error and restores the previous value. */
export const HeightField = ({ valueM, limitsM, onChange, ...fieldProps }: HeightFieldProps): ReactElement => {
  const unit = SHORT_UNITS[useSettingsStore((state) => state.units)];
  const [draft, setDraft] = useState<{ text: string; previousValueM: number; unitSymbol: string } | null>(
    null,
  );
  const activeDraft = draft?.unitSymbol === unit.symbol ? draft : null;

  const min = Math.ceil((limitsM.min / unit.lengthM) * 10) / 10;
  const max = Math.floor(limitsM.max / unit.lengthM);
  const parseHeightM = (text: string): number | null => {
    const value = parseNumber(text);
    return value !== null && value >= min && value <= max ? value * unit.lengthM : null;
  };

  const handleChangeText = (text: string): void => {
    // Typing "5000" passes through the valid "500", which must not stay in effect.
    const previousValueM = activeDraft?.previousValueM ?? valueM;
    setDraft({ text, previousValueM, unitSymbol: unit.symbol });
    onChange(parseHeightM(text) ?? previousValueM);
  };

  const isInvalid = activeDraft !== null && parseHeightM(activeDraft.text) === null;
  const rangeMessage = t('common.numberOutOfRange', { min, max: `${formatNumber(max)} ${unit.symbol}` });
  return (
    <TextField
      {...fieldProps}
      value={activeDraft?.text ?? String(Number((valueM / unit.lengthM).toFixed(2)))}
      onChangeText={handleChangeText}
      onBlur={() => setDraft(isInvalid ? activeDraft : null)}
      error={isInvalid ? rangeMessage : null}
      suffix={unit.symbol}
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
    />
  );
};

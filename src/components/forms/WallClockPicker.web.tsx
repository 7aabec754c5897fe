import type { ReactElement } from 'react';

import { containsTime, SUPPORTED_TIME_RANGE } from '@/domain/time/time-range';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';
import { TEXT_VARIANTS } from '@/theme/typography';

import { ActionButton } from '../controls/ActionButton';
import { ModalSheet } from '../layout/ModalSheet';
import type { WallClockPickerProps } from './wall-clock-picker-props';

const splitIsoString = (timeMs: number): { date: string; time: string } => {
  const isoString = new Date(timeMs).toISOString();
  return { date: isoString.slice(0, 10), time: isoString.slice(11, 16) };
};

/** The browser's date or time input, in a sheet. Mount it to open it. */
export const WallClockPicker = ({
  title,
  mode,
  wallClockMs,
  onChange,
  onClose,
}: WallClockPickerProps): ReactElement => {
  const palette = usePalette();
  const fields = splitIsoString(wallClockMs);

  const handleChange = (value: string): void => {
    const nextFields = { ...fields, [mode]: value };
    const nextWallClockMs = Date.parse(`${nextFields.date}T${nextFields.time}Z`);
    // A half-typed year is outside the range, and is not applied.
    if (containsTime(SUPPORTED_TIME_RANGE, nextWallClockMs)) onChange(nextWallClockMs);
  };

  return (
    <ModalSheet title={title} onClose={onClose}>
      <input
        type={mode}
        aria-label={title}
        autoFocus
        defaultValue={fields[mode]}
        min={mode === 'date' ? splitIsoString(SUPPORTED_TIME_RANGE.startMs).date : undefined}
        max={mode === 'date' ? splitIsoString(SUPPORTED_TIME_RANGE.endMs).date : undefined}
        onChange={(event) => handleChange(event.target.value)}
        onKeyDown={(event) => event.key === 'Enter' && onClose()}
        className="h-14 rounded-control border border-raised bg-input px-3.5 outline-none focus:border-accent"
        style={{ ...TEXT_VARIANTS.heading, lineHeight: 1.3, color: palette.primary, colorScheme: 'dark' }}
      />
      <ActionButton label={t('common.done')} onPress={onClose} />
    </ModalSheet>
  );
};

import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { Quantity } from '@/components/controls/Quantity';
import type { LocalCircumstances } from '@/domain/eclipse/circumstances';
import { clamp } from '@/domain/math/numbers';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import type { TimeRange } from '@/domain/types';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';

import { EclipseSlider } from './EclipseSlider';
import { listContacts } from './list-contacts';

const FINE_MARGIN_MS = MINUTE_MS;

const getFineRange = ({ c1, c2, c3, c4, visibleMaximum }: LocalCircumstances): TimeRange => ({
  startMs: Math.max(c1.timeMs, (c2 ?? visibleMaximum).timeMs - FINE_MARGIN_MS),
  endMs: Math.min(c4.timeMs, (c3 ?? visibleMaximum).timeMs + FINE_MARGIN_MS),
});

interface SimulatorControlsProps {
  circumstances: LocalCircumstances;
  timeMs: number;
  onChange: (timeMs: number) => void;
}

export const SimulatorControls = ({
  circumstances,
  timeMs,
  onChange,
}: SimulatorControlsProps): ReactElement => {
  const { device } = useServices();
  const { formatTime, formatTimeWithSeconds } = useFormatter();
  const [isFineRange, setIsFineRange] = useState(false);
  const fullRange = { startMs: circumstances.c1.timeMs, endMs: circumstances.c4.timeMs };
  const fineRange = getFineRange(circumstances);
  // A jump to a contact outside the fine range shows the whole eclipse again.
  if (isFineRange && (timeMs < fineRange.startMs || timeMs > fineRange.endMs)) setIsFineRange(false);
  const range = isFineRange ? fineRange : fullRange;

  const contactTimesMs = listContacts(circumstances).map(({ view }) => view.timeMs);
  const selectContact = (contactMs: number): void => {
    device.playSelectionHaptic();
    onChange(contactMs);
  };
  const shiftTime = (stepMs: number): void =>
    onChange(clamp(timeMs + stepMs, fullRange.startMs, fullRange.endMs));
  const toggleFineRange = (): void => {
    onChange(clamp(timeMs, fineRange.startMs, fineRange.endMs));
    setIsFineRange(!isFineRange);
  };

  return (
    <View>
      <View className="flex-row items-center gap-1">
        <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
          {formatTime(range.startMs)}
        </AppText>
        <EclipseSlider range={range} timeMs={timeMs} marksMs={contactTimesMs} onChange={onChange} />
        <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
          {formatTime(range.endMs)}
        </AppText>
        <IconButton
          icon="magnify-plus-outline"
          label={t('eclipse.simulator.fine')}
          isActive={isFineRange}
          onPress={toggleFineRange}
        />
      </View>
      <View className="flex-row items-center rounded-card bg-surface">
        <IconButton
          icon="skip-previous"
          label={t('eclipse.simulator.previousContact')}
          isDisabled={timeMs <= fullRange.startMs}
          onPress={() => selectContact(Math.max(...contactTimesMs.filter((contactMs) => contactMs < timeMs)))}
        />
        <IconButton
          icon="minus"
          label={t('eclipse.simulator.previousSecond')}
          onPress={() => shiftTime(-SECOND_MS)}
        />
        <View className="flex-1 items-center">
          <Quantity variant="heading" text={formatTimeWithSeconds(timeMs)} />
        </View>
        <IconButton
          icon="plus"
          label={t('eclipse.simulator.nextSecond')}
          onPress={() => shiftTime(SECOND_MS)}
        />
        <IconButton
          icon="skip-next"
          label={t('eclipse.simulator.nextContact')}
          isDisabled={timeMs >= fullRange.endMs}
          onPress={() => selectContact(Math.min(...contactTimesMs.filter((contactMs) => contactMs > timeMs)))}
        />
      </View>
    </View>
  );
};

import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import type { ScoredEvent } from '@/domain/forecast/protocol';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';

import { ScoreRing } from './ScoreRing';

interface EventPickerProps {
  events: ScoredEvent[];
  selectedEvent: ScoredEvent;
  onSelect: (event: ScoredEvent) => void;
}

export const EventPicker = ({ events, selectedEvent, onSelect }: EventPickerProps): ReactElement => {
  const { formatShortDate } = useFormatter();
  return (
    <View role="radiogroup" className="flex-row rounded-card bg-surface p-1">
      {events.map((event) => {
        const date = formatShortDate(Date.parse(event.time));
        const isSelected = event === selectedEvent;
        return (
          <Pressable
            key={event.time}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('forecast.eventLabel', {
              kind: t(`forecast.kind.${event.kind}`),
              date,
              score: event.color?.score ?? t('forecast.noRating'),
            })}
            onPress={() => onSelect(event)}
            className={`flex-1 items-center gap-0.5 rounded-control py-1.5 active:opacity-60 ${isSelected ? 'bg-raised' : 'bg-transparent'}`}
          >
            <AppText
              variant="caption"
              color={isSelected ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={1.2}
            >
              {date.split(' ')[0]}
            </AppText>
            <AppText variant="caption" color={event.kind} maxFontSizeMultiplier={1.2}>
              {t(`forecast.shortKind.${event.kind}`)}
            </AppText>
            <ScoreRing score={event.color?.score ?? null} size={36} />
          </Pressable>
        );
      })}
    </View>
  );
};

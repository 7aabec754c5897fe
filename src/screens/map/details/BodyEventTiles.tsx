import type { ReactElement } from 'react';
import { View } from 'react-native';

import { selectTime } from '@/actions/time';
import { ListCard } from '@/components/controls/Card';
import { Icon } from '@/components/controls/Icon';
import { ListRow } from '@/components/controls/ListRow';
import { ValueTile } from '@/components/controls/ValueTile';
import { ReminderBell } from '@/components/reminders/ReminderBell';
import { findNextHorizonEvent } from '@/domain/astronomy/body-events';
import type { Body, TimedPosition } from '@/domain/types';
import { formatAngle, formatCompassPoint } from '@/helpers/format-angle';
import { useDayPlan } from '@/hooks/use-day-plan';
import { useFormatter } from '@/hooks/use-formatter';
import { useObserver } from '@/hooks/use-observer';
import { useTextWidth } from '@/hooks/use-text-width';
import { t } from '@/i18n';
import { EVENT_COLORS } from '@/theme/astronomy-colors';

const MIN_WIDTH_FOR_COMPASS_POINTS = 330;

interface AbsentEventRowProps {
  body: Body;
  kind: 'rise' | 'set';
  title: string;
}

/** Says that the day has no such event, and leads to the next one. */
const AbsentEventRow = ({ body, kind, title }: AbsentEventRowProps): ReactElement => {
  const { formatShortDate, formatTime } = useFormatter();
  const next = findNextHorizonEvent(body, useObserver(), useDayPlan().range.endMs, kind);
  const leading = <Icon name={kind === 'rise' ? 'arrow-collapse-down' : 'arrow-collapse-up'} color={body} />;
  if (!next) return <ListRow leading={leading} title={title} detail={t(`details.noNextEvent.${kind}`)} />;
  const detail = t(`details.nextEvent.${kind}`, {
    date: formatShortDate(next.timeMs),
    time: formatTime(next.timeMs),
  });
  return (
    <ListRow
      leading={leading}
      title={title}
      detail={detail}
      hasChevron
      onPress={() => selectTime(next.timeMs)}
    />
  );
};

interface BodyEventTilesProps {
  body: Body;
}

/** The day's rises, transits and sets in time order, and an explanation of those that are missing. */
export const BodyEventTiles = ({ body }: BodyEventTilesProps): ReactElement => {
  const { formatTime, formatAzimuth } = useFormatter();
  const { horizonState, rises, sets, transits } = useDayPlan()[body];

  const [width, handleLayout] = useTextWidth(MIN_WIDTH_FOR_COMPASS_POINTS);

  const describeDirection = (azimuthDeg: number): string =>
    width < MIN_WIDTH_FOR_COMPASS_POINTS
      ? formatAzimuth(azimuthDeg)
      : `${formatAzimuth(azimuthDeg)} ${formatCompassPoint(azimuthDeg)}`;

  const describeHorizonEvent = (kind: 'rise' | 'set', { timeMs, azimuthDeg }: TimedPosition) => ({
    timeMs,
    label: t(`astronomy.${kind}.${body}`),
    labelColor: EVENT_COLORS[body][kind],
    reminderKind: `${body}${kind === 'rise' ? 'Rise' : 'Set'}` as const,
    detail: describeDirection(azimuthDeg),
  });
  const tiles = [
    ...rises.map((rise) => describeHorizonEvent('rise', rise)),
    ...sets.map((set) => describeHorizonEvent('set', set)),
    ...transits.map(({ timeMs, altitudeDeg }) => ({
      timeMs,
      label: t('astronomy.transit'),
      labelColor: body,
      reminderKind: null,
      detail: t(altitudeDeg < 0 ? 'details.below' : 'details.high', {
        angle: formatAngle(Math.abs(altitudeDeg)),
      }),
    })),
  ].sort((a, b) => a.timeMs - b.timeMs);

  return (
    <>
      {horizonState !== 'risesOrSets' && (
        <ListCard>
          <AbsentEventRow
            body={body}
            kind={horizonState === 'alwaysUp' ? 'set' : 'rise'}
            title={t(`details.horizonState.${horizonState}`, { body: t(`astronomy.body.${body}`) })}
          />
        </ListCard>
      )}
      <View className="flex-row flex-wrap gap-2" onLayout={handleLayout}>
        {tiles.map(({ timeMs, reminderKind, ...tile }, index) => (
          <View key={index} className="min-w-20 flex-1 flex-row">
            <ValueTile
              {...tile}
              hasCornerControl={reminderKind !== null}
              value={formatTime(timeMs)}
              onPress={() => selectTime(timeMs)}
            />
            {reminderKind && (
              <View className="absolute -right-2.5 -top-1">
                <ReminderBell event={{ kind: reminderKind, timeMs }} iconSize={16} />
              </View>
            )}
          </View>
        ))}
      </View>
      {horizonState === 'risesOrSets' && (rises.length === 0 || sets.length === 0) && (
        <ListCard>
          {rises.length === 0 && (
            <AbsentEventRow body={body} kind="rise" title={t(`details.noEventToday.rise.${body}`)} />
          )}
          {sets.length === 0 && (
            <AbsentEventRow body={body} kind="set" title={t(`details.noEventToday.set.${body}`)} />
          )}
        </ListCard>
      )}
    </>
  );
};

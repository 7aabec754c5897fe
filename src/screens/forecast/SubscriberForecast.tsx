import { type ReactElement, useCallback, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fetchPinForecast } from '@/actions/forecast';
import { AppText } from '@/components/controls/AppText';
import { Chip } from '@/components/controls/Chip';
import type { PinForecast } from '@/domain/forecast/protocol';
import type { SunEventKey } from '@/domain/forecast/sun-events';
import { formatDuration } from '@/helpers/format-time';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';
import { useTimeStore } from '@/stores/time.store';

import { EventPicker } from './EventPicker';
import { ForecastMap } from './ForecastMap';
import { ForecastNotice } from './ForecastNotice';
import { ScoreCard } from './ScoreCard';
import { useForecastRegion } from './use-forecast-region';
import { useRemoteValue } from './use-remote-value';

const NOT_COVERED: PinForecast = { status: 'notCovered' };
const MAP_HEIGHT_FRACTION = 0.33;

interface RunNoteProps {
  issuedAt: string;
}

const RunNote = ({ issuedAt }: RunNoteProps): ReactElement => {
  const age = useTimeStore((state) => formatDuration(Math.max(0, state.nowMs - Date.parse(issuedAt))));
  return (
    <AppText variant="caption" color="secondary">
      {`${t('forecast.age', { age })} ${t('forecast.disclaimer')}`}
    </AppText>
  );
};

export const SubscriberForecast = (): ReactElement => {
  const services = useServices();
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_FRACTION;
  const pin = usePinStore((state) => state.primary);
  const regionId = useForecastRegion();
  const [selectedKey, setSelectedKey] = useState<SunEventKey | null>(null);

  const { status, value, reload } = useRemoteValue(
    useCallback(
      async (signal) => (regionId ? fetchPinForecast(services, pin, signal) : NOT_COVERED),
      [services, pin, regionId],
    ),
  );

  const forecast = value?.status === 'ready' ? value : null;
  const event =
    forecast?.events.find(({ kind, date }) => kind === selectedKey?.kind && date === selectedKey.date) ??
    forecast?.events[0];
  const state = regionId ? (value?.status ?? status) : 'notCovered';

  return (
    <View
      className={`flex-1 gap-3 px-4 ${isWide ? 'flex-row' : 'flex-col'}`}
      style={{ paddingBottom: isWide ? Math.max(insets.bottom, 12) : 0 }}
    >
      <View style={isWide ? { flex: 1 } : { height: mapHeight }}>
        <ForecastMap
          selection={
            forecast && event && regionId ? { ...event, regionId, issuedAt: forecast.run.issuedAt } : null
          }
        />
        {forecast?.run.isSample && (
          <View className="absolute left-2 top-2">
            <Chip variant="floating" dotColor="warning" label={t('forecast.sample')} />
          </View>
        )}
      </View>
      <ScrollView
        className={isWide ? 'w-80 grow-0' : 'flex-1'}
        contentContainerClassName={`grow gap-2.5 ${isWide ? 'pb-0' : 'pb-3'}`}
      >
        {forecast && event && (
          <>
            <EventPicker events={forecast.events} selectedEvent={event} onSelect={setSelectedKey} />
            <ScoreCard event={event} />
            <RunNote issuedAt={forecast.run.issuedAt} />
          </>
        )}
        {state !== 'ready' && <ForecastNotice state={state} onRetry={reload} />}
      </ScrollView>
    </View>
  );
};

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePinTimelineSource } from '@/components/timeline/timeline-source';
import { useFormatter } from '@/hooks/use-formatter';

import { listSummaryEntries } from './summary-entries';
import { SummaryItem } from './SummaryItem';

const LAYOUT_CLASSES = {
  row: { list: 'flex-row justify-between gap-1', item: 'shrink' },
  grid: { list: 'flex-row flex-wrap', item: 'w-1/2' },
};

interface EventSummaryProps {
  layout: keyof typeof LAYOUT_CLASSES;
}

export const EventSummary = ({ layout }: EventSummaryProps): ReactElement => (
  <View className={LAYOUT_CLASSES[layout].list}>
    {listSummaryEntries(usePinTimelineSource(), useFormatter()).map((entry, index) => (
      <SummaryItem key={index} {...entry} className={LAYOUT_CLASSES[layout].item} />
    ))}
  </View>
);

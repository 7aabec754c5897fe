import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { DateTimeRow } from '@/components/timeline/DateTimeRow';
import { t } from '@/i18n';

import { PlaceSummary } from './PlaceSummary';
import { SavePinButton } from './SavePinButton';

export const TopBar = (): ReactElement => (
  <View className="rounded-2xl border border-raised bg-surface/95">
    <View className="flex-row items-center border-b border-raised pr-1">
      <View className="z-10 -mr-4">
        <IconButton
          icon="magnify"
          label={t('placeSearch.title')}
          color="secondary"
          onPress={() => router.push('/search')}
        />
      </View>
      <PlaceSummary />
      <SavePinButton />
      <IconButton icon="cog-outline" label={t('map.openSettings')} onPress={() => router.push('/settings')} />
    </View>
    <DateTimeRow />
  </View>
);

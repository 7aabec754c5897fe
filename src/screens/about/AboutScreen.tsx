import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { ListCard } from '@/components/controls/Card';
import { Icon, type IconName } from '@/components/controls/Icon';
import { ListRow } from '@/components/controls/ListRow';
import { Section } from '@/components/controls/Section';
import { RidgeIllustration } from '@/components/drawings/RidgeIllustration';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { CREDITS } from '@/domain/credits';
import { t } from '@/i18n';

const MAP_CREDITS_URL = 'https://www.mapbox.com/about/maps/';

const DATA_TOPICS = [
  { topic: 'nothing', icon: 'cellphone-lock' },
  { topic: 'map', icon: 'map-outline' },
  { topic: 'search', icon: 'magnify' },
  { topic: 'account', icon: 'sync' },
  { topic: 'forecast', icon: 'weather-sunset' },
] as const satisfies { topic: string; icon: IconName }[];

export const AboutScreen = (): ReactElement => (
  <Screen kind="pushed" title={t('about.title')}>
    <ScreenScrollView>
      <View className="items-center gap-1 py-2">
        <RidgeIllustration />
        <AppText variant="title" className="pt-2">
          {t('about.name')}
        </AppText>
        <AppText color="secondary">
          {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
        </AppText>
      </View>
      <Section title={t('about.privacy')}>
        <ListCard>
          {DATA_TOPICS.map(({ topic, icon }) => (
            <ListRow
              key={topic}
              leading={<Icon name={icon} />}
              title={t(`about.data.${topic}.title`)}
              detail={t(`about.data.${topic}.detail`)}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={t('about.credits')}>
        <ListCard>
          <ListRow
            title={t('about.mapCredit.title')}
            detail={t('about.mapCredit.detail')}
            hasChevron
            onPress={() => void Linking.openURL(MAP_CREDITS_URL)}
          />
          {CREDITS.map(({ subject, source, license }) => (
            <ListRow key={subject} title={subject} detail={`${source} · ${license}`} />
          ))}
        </ListCard>
      </Section>
    </ScreenScrollView>
  </Screen>
);

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/controls/Icon';
import { EmptyState } from '@/components/layout/EmptyState';
import { isLink } from '@/domain/geodesy/map-link';
import { t } from '@/i18n';

interface NoResultsProps {
  query: string;
}

/** Stays at the top of the screen, above the keyboard. */
export const NoResults = ({ query }: NoResultsProps): ReactElement => (
  <View>
    <EmptyState
      illustration={<Icon name="map-search-outline" size={48} />}
      title={t('placeSearch.noMatch.title')}
      message={t(isLink(query) ? 'placeSearch.noMatch.link' : 'placeSearch.noMatch.text')}
    />
  </View>
);

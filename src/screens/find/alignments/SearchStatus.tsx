import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Card } from '@/components/controls/Card';
import { Chip } from '@/components/controls/Chip';
import { Icon } from '@/components/controls/Icon';
import { ProgressBar } from '@/components/controls/ProgressBar';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';

import type { AlignmentSearchResult } from './use-alignment-search';

const CARD_CLASSES = 'my-1 min-h-11 flex-row items-center gap-3 px-3.5';

interface SearchStatusProps {
  search: AlignmentSearchResult;
}

/** Shows progress, or the reason why the list is incomplete. */
export const SearchStatus = ({ search }: SearchStatusProps): ReactElement | null => {
  const { formatDate } = useFormatter();
  const { status, fraction, isTruncated, matches, cancel, restart } = search;
  if (status === 'running') {
    return (
      <Card className={CARD_CLASSES}>
        <AppText variant="caption" color="secondary">
          {t('find.searching')}
        </AppText>
        <View className="flex-1">
          <ProgressBar label={t('find.searching')} fraction={fraction} />
        </View>
        <Chip label={t('common.cancel')} onPress={cancel} />
      </Card>
    );
  }
  if (status === 'done' && !isTruncated) return null;
  return (
    <Card className={CARD_CLASSES}>
      <Icon name="information-outline" size={18} color="warning" />
      <AppText variant="caption" role="alert" className="flex-1 py-2.5">
        {isTruncated
          ? t('find.results.truncated', { date: formatDate(matches.at(-1)!.timeMs) })
          : t('find.results.cancelled')}
      </AppText>
      {!isTruncated && <Chip label={t('find.results.restart')} onPress={restart} />}
    </Card>
  );
};

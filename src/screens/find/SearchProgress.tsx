import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Card } from '@/components/controls/Card';
import { Chip } from '@/components/controls/Chip';
import { ProgressBar } from '@/components/controls/ProgressBar';
import { t } from '@/i18n';

interface SearchProgressProps {
  fraction: number;
  onCancel?: () => void;
}

export const SearchProgress = ({ fraction, onCancel }: SearchProgressProps): ReactElement => (
  <Card className="my-1 min-h-11 flex-row items-center gap-3 px-3.5">
    <AppText variant="caption" color="secondary">
      {t('find.searching')}
    </AppText>
    <View className="flex-1">
      <ProgressBar label={t('find.searching')} fraction={fraction} />
    </View>
    {onCancel && <Chip label={t('common.cancel')} onPress={onCancel} />}
  </Card>
);

import type { ReactElement } from 'react';

import { AppText } from '@/components/controls/AppText';
import { Card } from '@/components/controls/Card';
import { Icon } from '@/components/controls/Icon';
import { ListRow } from '@/components/controls/ListRow';
import { t } from '@/i18n';

interface QueryCardProps {
  title: string;
  detail: string;
  onEdit: () => void;
}

export const QueryCard = ({ title, detail, onEdit }: QueryCardProps): ReactElement => (
  <Card>
    <ListRow
      title={title}
      detail={detail}
      leading={<Icon name="tune-variant" />}
      value={
        <AppText variant="label" color="accent">
          {t('find.edit')}
        </AppText>
      }
      onPress={onEdit}
    />
  </Card>
);

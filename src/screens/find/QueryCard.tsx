import type { ReactElement } from 'react';

import { AppText } from '@/components/controls/AppText';
import { Card } from '@/components/controls/Card';
import { ListRow } from '@/components/controls/ListRow';
import { t } from '@/i18n';

const preventLineBreaks = (text: string): string => text.replaceAll(' ', '\u00a0');

interface QueryCardProps {
  title: string;
  /** Shown on one line where they fit. A line breaks only between two of them. */
  details: string[];
  onEdit: () => void;
}

export const QueryCard = ({ title, details, onEdit }: QueryCardProps): ReactElement => (
  <Card>
    <ListRow
      title={title}
      detail={details.map(preventLineBreaks).join('\u00a0· ')}
      value={
        <AppText variant="label" color="accent">
          {t('find.edit')}
        </AppText>
      }
      onPress={onEdit}
    />
  </Card>
);

import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/controls/AppText';
import { Card } from '@/components/controls/Card';
import { Icon } from '@/components/controls/Icon';

interface SearchNoticeProps {
  text: string;
  /** The action that resolves the notice. */
  children?: ReactNode;
}

export const SearchNotice = ({ text, children }: SearchNoticeProps): ReactElement => (
  <Card className="my-1 min-h-11 flex-row items-center gap-3 px-3.5">
    <Icon name="information-outline" size={18} color="warning" />
    <AppText variant="caption" role="alert" className="flex-1 py-2.5">
      {text}
    </AppText>
    {children}
  </Card>
);

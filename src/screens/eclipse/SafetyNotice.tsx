import type { ReactElement } from 'react';

import { Notice } from '@/components/controls/Notice';
import type { LocalCircumstances } from '@/domain/eclipse/circumstances';
import { t } from '@/i18n';

interface SafetyNoticeProps {
  circumstances: LocalCircumstances;
}

export const SafetyNotice = ({ circumstances }: SafetyNoticeProps): ReactElement => (
  <Notice
    icon="sunglasses"
    title={t('eclipse.safety.title')}
    message={t(circumstances.visibleType === 'total' ? 'eclipse.safety.total' : 'eclipse.safety.partial')}
  />
);

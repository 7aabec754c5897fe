import { t } from '@/i18n';
import type { Services } from '@/services/services';

import { showToast } from './toast';

const reportFailure = (link: string): void =>
  showToast({ kind: 'error', title: t('companion.share.failed'), message: link });

export const copyLink = ({ handoff }: Pick<Services, 'handoff'>, link: string): Promise<void> =>
  handoff.copyText(link).then(
    () => showToast({ kind: 'success', title: t('companion.share.copied') }),
    () => reportFailure(link),
  );

export const shareLink = async ({ handoff }: Pick<Services, 'handoff'>, link: string): Promise<void> => {
  await handoff.shareText?.(link).catch(() => reportFailure(link));
};

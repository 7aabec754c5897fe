import type { ReactElement } from 'react';

import { ModalSheet } from '@/components/layout/ModalSheet';
import { ShotPreview } from '@/components/shot-preview/ShotPreview';
import type { DiscBody } from '@/domain/terrain/upper-limb';
import { useSubjectView } from '@/hooks/use-subject-view';
import { t } from '@/i18n';

interface ShotPreviewSheetProps {
  body: DiscBody;
  timeMs: number;
  onClose: () => void;
}

export const ShotPreviewSheet = ({ body, timeMs, onClose }: ShotPreviewSheetProps): ReactElement => (
  <ModalSheet title={t('shot.title')} onClose={onClose}>
    <ShotPreview body={body} timeMs={timeMs} subjectView={useSubjectView()} />
  </ModalSheet>
);

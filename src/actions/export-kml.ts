import { runInSlices } from '@/domain/jobs/job';
import { MAX_KML_BYTES } from '@/domain/kml/kml-error';
import { createKmlWriteJob, KML_MIME_TYPE, KML_TYPE_IDENTIFIER } from '@/domain/kml/write-kml';
import type { Location } from '@/domain/locations/location';
import { t } from '@/i18n';
import type { Services } from '@/services/services';

import { showToast } from './toast';

export const exportKml = async (
  { documents }: Pick<Services, 'documents'>,
  locations: Location[],
): Promise<void> => {
  try {
    const text = await runInSlices(createKmlWriteJob(t('kml.export.documentName'), locations));
    await documents.exportDocument({
      fileName: t('kml.export.fileName'),
      text,
      mimeType: KML_MIME_TYPE,
      typeIdentifier: KML_TYPE_IDENTIFIER,
    });
    if (new TextEncoder().encode(text).length > MAX_KML_BYTES) {
      showToast({ kind: 'info', title: t('kml.export.largeTitle'), message: t('kml.export.largeMessage') });
    }
  } catch {
    showToast({ kind: 'error', title: t('kml.export.failedTitle'), message: t('kml.export.failedMessage') });
  }
};

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Card } from '@/components/controls/Card';
import { Icon } from '@/components/controls/Icon';
import { IconButton } from '@/components/controls/IconButton';
import { ProgressBar } from '@/components/controls/ProgressBar';
import { Spinner } from '@/components/controls/Spinner';
import type { ImportSummary } from '@/domain/locations/prepare-import';
import { formatNumber } from '@/helpers/format-number';
import { t } from '@/i18n';
import { setImportStatus, useKmlImportStore } from '@/stores/kml-import.store';

const DETAIL_COUNTS = [
  'duplicateCount',
  'noPointCount',
  'shortenedNameCount',
  'shortenedNotesCount',
] as const;

const toCountValues = (count: number): Record<string, string | number> => ({
  count,
  formattedCount: formatNumber(count),
});

const listDetails = (summary: ImportSummary): string[] =>
  DETAIL_COUNTS.filter((key) => summary[key] > 0).map((key) =>
    t(`kml.import.${key}`, toCountValues(summary[key])),
  );

interface StatusCardProps {
  icon: ReactNode;
  title: string;
  details?: string[];
  closeLabel?: string;
  /** Null disables the close button. */
  onClose?: (() => void) | null;
  children?: ReactNode;
}

const StatusCard = ({
  icon,
  title,
  details = [],
  closeLabel = t('common.dismiss'),
  onClose = () => setImportStatus(null),
  children,
}: StatusCardProps): ReactElement => (
  <Card className="mx-4 mb-3 flex-row items-start pl-3.5">
    <View className="h-11 w-6 items-center justify-center">{icon}</View>
    <View role="status" aria-live="polite" className="flex-1 gap-1 py-3 pl-3">
      <AppText variant="label">{title}</AppText>
      {details.map((detail) => (
        <AppText key={detail} variant="caption" color="secondary">
          {detail}
        </AppText>
      ))}
      {children}
    </View>
    <IconButton
      icon="close"
      label={closeLabel}
      color="secondary"
      isDisabled={!onClose}
      onPress={() => onClose?.()}
    />
  </Card>
);

/** Inline and not a modal: iOS refuses to present one while the document picker is still closing. */
export const ImportStatusCard = (): ReactElement | null => {
  const status = useKmlImportStore((state) => state.status);
  if (!status) return null;

  switch (status.phase) {
    case 'running':
      return (
        <StatusCard
          icon={<Spinner />}
          title={t('kml.import.running')}
          closeLabel={t('common.cancel')}
          onClose={status.cancel}
        >
          <View className="py-1">
            <ProgressBar label={t('kml.import.running')} fraction={status.fraction} />
          </View>
        </StatusCard>
      );
    case 'finished':
      return (
        <StatusCard
          icon={<Icon name="check-circle" color="accent" />}
          title={t('kml.import.added', toCountValues(status.summary.addedCount))}
          details={listDetails(status.summary)}
        />
      );
    case 'failed':
      return (
        <StatusCard
          icon={<Icon name="alert-circle" color="danger" />}
          title={t(`kml.import.failures.${status.failure}.title`)}
          details={[t(`kml.import.failures.${status.failure}.message`)]}
        />
      );
  }
};

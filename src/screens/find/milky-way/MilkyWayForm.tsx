import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/controls/Card';
import { ToggleRow } from '@/components/controls/ToggleRow';
import { AZIMUTH_LIMITS_DEG, type NumberLimits } from '@/domain/search/alignment-criteria';
import { CORE_ALTITUDE_LIMITS_DEG, milkyWayCriteriaSchema } from '@/domain/search/milky-way-search';
import { parseNumber } from '@/helpers/format-number';
import { useNorthOffsetDeg } from '@/hooks/use-declination';
import { t } from '@/i18n';
import { updateFindState, useFindStore } from '@/stores/find.store';

import { parseBearingDeg, toBearingText, toNumberText } from '../number-text';
import { NumberField } from '../NumberField';
import { QuerySheet } from '../QuerySheet';

const INITIAL_BEARING_RANGE = { startDeg: 135, endDeg: 225 };

interface MilkyWayFormProps {
  onClose: () => void;
}

export const MilkyWayForm = ({ onClose }: MilkyWayFormProps): ReactElement => {
  const northOffsetDeg = useNorthOffsetDeg();
  const { minAltitudeDeg, bearingRange } = useFindStore((state) => state.milkyWayCriteria);
  const savedDraft = {
    altitude: toNumberText(minAltitudeDeg),
    limitsDirection: bearingRange !== null,
    start: toBearingText((bearingRange ?? INITIAL_BEARING_RANGE).startDeg, northOffsetDeg),
    end: toBearingText((bearingRange ?? INITIAL_BEARING_RANGE).endDeg, northOffsetDeg),
  };
  const [draft, setDraft] = useState(savedDraft);

  const { data: milkyWayCriteria, error } = milkyWayCriteriaSchema.safeParse({
    minAltitudeDeg: parseNumber(draft.altitude),
    bearingRange: draft.limitsDirection
      ? {
          startDeg: parseBearingDeg(draft.start, northOffsetDeg),
          endDeg: parseBearingDeg(draft.end, northOffsetDeg),
        }
      : null,
  });
  const getError = (name: string, limits: NumberLimits): string | null => {
    const issue = error?.issues.find(({ path }) => path.at(-1) === name);
    if (!issue) return null;
    return issue.code === 'custom' ? t('find.milkyWay.bearingOrder') : t('common.numberOutOfRange', limits);
  };
  const isMagnetic = northOffsetDeg !== null;

  return (
    <QuerySheet
      title={t('find.milkyWay.formTitle')}
      isValid={milkyWayCriteria !== undefined}
      hasChanges={JSON.stringify(draft) !== JSON.stringify(savedDraft)}
      onSubmit={() => milkyWayCriteria && updateFindState({ milkyWayCriteria })}
      onClose={onClose}
    >
      <View className="flex-row">
        <NumberField
          label={t('find.milkyWay.minAltitude')}
          helpText={t('find.milkyWay.minAltitudeHelp')}
          value={draft.altitude}
          error={getError('minAltitudeDeg', CORE_ALTITUDE_LIMITS_DEG)}
          onChangeText={(altitude) => setDraft({ ...draft, altitude })}
        />
      </View>
      <Card>
        <ToggleRow
          title={t('find.milkyWay.limitDirection')}
          detail={t('find.milkyWay.limitDirectionHelp')}
          isOn={draft.limitsDirection}
          onChange={(limitsDirection) => setDraft({ ...draft, limitsDirection })}
        />
      </Card>
      {draft.limitsDirection && (
        <View className="flex-row gap-3">
          <NumberField
            label={t(isMagnetic ? 'find.milkyWay.startMagneticBearing' : 'find.milkyWay.startBearing')}
            value={draft.start}
            error={getError('startDeg', AZIMUTH_LIMITS_DEG)}
            onChangeText={(start) => setDraft({ ...draft, start })}
          />
          <NumberField
            label={t(isMagnetic ? 'find.milkyWay.endMagneticBearing' : 'find.milkyWay.endBearing')}
            value={draft.end}
            error={getError('endDeg', AZIMUTH_LIMITS_DEG)}
            onChangeText={(end) => setDraft({ ...draft, end })}
          />
        </View>
      )}
    </QuerySheet>
  );
};

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { goBack } from '@/actions/navigation';
import { Chip } from '@/components/controls/Chip';
import { IconButton } from '@/components/controls/IconButton';
import type { Body } from '@/domain/types';
import { t } from '@/i18n';

interface ArHeaderProps {
  bodies: Body[];
  target: Body;
  onTargetChange: (target: Body) => void;
}

/** The way back, and the choice of the body that the arrow points to. */
export const ArHeader = ({ bodies, target, onTargetChange }: ArHeaderProps): ReactElement => (
  <View pointerEvents="box-none" className="flex-row items-center gap-1.5">
    <IconButton variant="floating" icon="chevron-left" label={t('common.back')} onPress={goBack} />
    <View pointerEvents="box-none" className="flex-1 flex-row justify-end gap-1.5">
      {bodies.map((body) => (
        <Chip
          key={body}
          variant="floating"
          dotColor={body}
          label={t(`sky.shortBody.${body}`)}
          accessibilityLabel={t('ar.target', { body: t(`astronomy.body.${body}`) })}
          isSelected={body === target}
          onPress={() => onTargetChange(body)}
        />
      ))}
    </View>
  </View>
);

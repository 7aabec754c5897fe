import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';

interface ValueRowProps {
  values: { label: string; value: string }[];
}

/** Labeled values in one card. They wrap instead of clipping on a narrow screen. */
export const ValueRow = ({ values }: ValueRowProps): ReactElement => (
  <Card className="flex-row flex-wrap gap-x-3 gap-y-1 p-3">
    {values.map(({ label, value }) => (
      <View key={label} accessible role="group" aria-label={`${label} ${value}`} className="grow">
        <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
        <AppText variant="heading" maxFontSizeMultiplier={1.3}>
          {value}
        </AppText>
      </View>
    ))}
  </Card>
);

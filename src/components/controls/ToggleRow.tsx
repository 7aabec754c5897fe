import type { ReactElement, ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';

import { ListRow } from './ListRow';

interface ToggleRowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export const ToggleRow = ({
  isOn,
  onChange,
  isDisabled = false,
  ...rowProps
}: ToggleRowProps): ReactElement => {
  const palette = usePalette();
  // react-native-web colors the thumb of a switch that is on through its own prop.
  const thumbColors = { thumbColor: palette.primary, activeThumbColor: palette.primary };
  return (
    <ListRow
      {...rowProps}
      accessory={
        <View className="pr-3.5">
          <Switch
            aria-label={rowProps.title}
            value={isOn}
            onValueChange={onChange}
            disabled={isDisabled}
            trackColor={{ false: palette.outline, true: palette.accentFill }}
            ios_backgroundColor={palette.outline}
            {...thumbColors}
          />
        </View>
      }
    />
  );
};

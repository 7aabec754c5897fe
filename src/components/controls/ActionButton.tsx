import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { usePalette } from '@/hooks/use-palette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANT_CLASSES = { primary: 'bg-accent-fill', secondary: 'bg-raised', danger: 'bg-danger-fill' };

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANT_CLASSES;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Narrows the padding, for buttons that share a row. */
  isCompact?: boolean;
}

export const ActionButton = ({
  label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  isCompact = false,
}: ActionButtonProps): ReactElement => {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70 ${isCompact ? 'px-2' : 'px-4'} ${VARIANT_CLASSES[variant]} ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette.primary} />
      ) : (
        icon && <Icon name={icon} size={20} color="primary" />
      )}
      <AppText variant="heading" className="shrink text-center" style={{ fontSize: 16 }}>
        {label}
      </AppText>
    </Pressable>
  );
};

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '../controls/Card';

interface CardListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One item of a virtualized list. Consecutive items look like a ListCard. */
export const CardListItem = ({ isFirst, isLast, children }: CardListItemProps): ReactElement => (
  <View
    className={`overflow-hidden bg-surface ${isFirst ? 'rounded-t-card' : 'rounded-t-none'} ${isLast ? 'rounded-b-card' : 'rounded-b-none'}`}
  >
    {!isFirst && <Divider />}
    {children}
  </View>
);

import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface CardProps {
  children: ReactNode;
  className?: string;
}

export const Card = ({ children, className = '' }: CardProps): ReactElement => (
  <View className={`overflow-hidden rounded-card bg-surface ${className}`}>{children}</View>
);

export const Divider = (): ReactElement => <View className="mx-3.5 h-px bg-raised" />;

/** A card that draws a divider between its children. */
export const ListCard = ({ children, className }: CardProps): ReactElement => (
  <Card className={className}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
  </Card>
);

import clsx from 'clsx';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type PressableProps, type ViewProps } from 'react-native';

import { SHADOWS } from '../theme/effects';
import { Touchable } from './Touchable';

const CARD_CLASS = 'rounded-card bg-surface';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      style={SHADOWS.card}
      className={clsx(CARD_CLASS, className)}
      {...props}
    />
  );
}

export function TouchableCard({ className, ...props }: PressableProps) {
  return (
    <Touchable
      style={SHADOWS.card}
      className={clsx(CARD_CLASS, className)}
      {...props}
    />
  );
}

/** A card with a separator between its children. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card className="px-4">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View className="h-px bg-border" />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

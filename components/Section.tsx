import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from './Typography';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View className="gap-0.5">
      <View className="min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <Typography role="heading" variant="title" className="shrink">
          {title}
        </Typography>
        {action}
      </View>
      {children}
    </View>
  );
}

/** The small heading above a group of rows. */
export function GroupLabel({ label }: { label: string }) {
  return (
    <Typography
      role="heading"
      variant="badge"
      color="foreground-muted"
      className="uppercase tracking-wide"
    >
      {label}
    </Typography>
  );
}

export function LabelledGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) {
  return (
    <View className="gap-2 pt-1">
      <GroupLabel label={label} />
      {children}
    </View>
  );
}

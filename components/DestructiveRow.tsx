import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';

import { useOnlineAction } from '../hooks/useOnlineAction';
import { ConfirmRequestSheet } from './ConfirmRequestSheet';
import { IconTile } from './Icon';
import { ListRow } from './ListRow';

interface DestructiveRowProps {
  icon: LucideIcon;
  label: string;
  title: string;
  message: string;
  onConfirm(): Promise<unknown>;
}

/** A row for an irreversible request, which asks with `title` and `message` first. */
export function DestructiveRow({
  icon,
  label,
  ...sheetProps
}: DestructiveRowProps) {
  const runOnline = useOnlineAction();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} tone="danger" />}
        title={label}
        titleColor="danger"
        onPress={() => runOnline(() => setIsOpen(true))}
      />
      <ConfirmRequestSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        confirmLabel={label}
        {...sheetProps}
      />
    </>
  );
}

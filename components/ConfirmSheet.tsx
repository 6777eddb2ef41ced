import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Sheet, type SheetControlProps } from './Sheet';
import { Typography } from './Typography';

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  onConfirm(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isLoading,
  onConfirm,
  ...props
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...props}>
      <Typography color="foreground-muted">{message}</Typography>
      <View className="gap-2">
        <Button
          variant="danger"
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={props.onClose}
        />
      </View>
    </Sheet>
  );
}

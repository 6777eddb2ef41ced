import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { UsedAmountForm } from '../../components/UsedAmountForm';
import type { PantryItem } from '../../services/api/generated';
import { UNIT_STEPS } from '../../utils/quantity';

interface UseSomeSheetProps extends SheetControlProps {
  item: PantryItem;
  onUse(amount: number): void;
  onDiscard(): void;
}

export function UseSomeSheet({
  item,
  onUse,
  onDiscard,
  ...props
}: UseSomeSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...props} title={item.name}>
      <UsedAmountForm
        item={item}
        initialAmount={Math.min(UNIT_STEPS[item.unit], item.quantity)}
        submitLabel={t('pantry.useSome.confirm')}
        onSubmit={onUse}
      >
        <TextButton
          icon={Trash}
          color="foreground-muted"
          label={t('pantry.useSome.discard')}
          onPress={onDiscard}
        />
      </UsedAmountForm>
    </Sheet>
  );
}

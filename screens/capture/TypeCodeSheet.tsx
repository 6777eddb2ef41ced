import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/mini';

import { Button } from '../../components/Button';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { barcodeSchema } from '../../utils/validation';

const schema = z.object({
  code: barcodeSchema.check(z.minLength(1, 'barcodeInvalid')),
});

/** For a barcode that is damaged, or when the camera is unavailable. */
export function TypeCodeSheet({
  onSubmit,
  ...props
}: SheetControlProps & { onSubmit(code: string): void }) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '' },
  });
  const submit = handleSubmit(({ code }) => {
    reset();
    props.onClose();
    onSubmit(code);
  });
  return (
    <Sheet {...props} title={t('capture.barcode.type')}>
      <TextField
        control={control}
        name="code"
        label={t('capture.barcode.digits')}
        inputMode="numeric"
        autoFocus
        returnKeyType="search"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('capture.barcode.lookUp')} onPress={submit} />
    </Sheet>
  );
}

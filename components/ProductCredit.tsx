import { useTranslation } from 'react-i18next';

import { Typography } from './Typography';

/** The attribution that the Open Database License requires beside Open Food Facts data. */
export function ProductCredit() {
  const { t } = useTranslation();
  return (
    <Typography
      variant="caption"
      color="foreground-muted"
      maxFontSizeMultiplier={1.3}
      className="text-center"
    >
      {t('capture.barcode.credit')}
    </Typography>
  );
}

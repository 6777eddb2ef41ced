import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { LEGAL_DOCUMENTS } from '../account/legalDocuments';

/** Shown wherever an account can be created. */
export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="mt-auto">
      <Typography
        variant="caption"
        color="foreground-muted"
        className="text-center"
      >
        {t('auth.consent')}
      </Typography>
      <View className="flex-row flex-wrap justify-center gap-x-5">
        {LEGAL_DOCUMENTS.map(document => (
          <TextButton
            key={document}
            variant="captionStrong"
            label={t(`account.${document}.title`)}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </View>
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PictureCard } from '../../components/PictureCard';
import { ScrollScreen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import type { ScreenProps } from '../../navigation/types';
import { CreditList } from './CreditList';
import { PRIVACY_SECTIONS, TERMS_SECTIONS } from './legalDocuments';

const PICTURES = {
  privacy: 'locked',
  terms: 'bookmark',
  credits: 'sunflower',
} as const;

const SECTION_KEYS = {
  privacy: PRIVACY_SECTIONS.map(name => `account.privacy.${name}` as const),
  terms: TERMS_SECTIONS.map(name => `account.terms.${name}` as const),
};

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { document } = route.params;
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<TopBar title={t(`account.${document}.title`)} />}>
      <PictureCard
        picture={PICTURES[document]}
        title={t(`account.${document}.headline`)}
        message={t(`account.${document}.summary`)}
      />
      {document === 'credits' ? (
        <CreditList />
      ) : (
        SECTION_KEYS[document].map(key => (
          <View key={key} className="gap-1.5 pt-2">
            <Typography role="heading" variant="title">
              {t(`${key}.title`)}
            </Typography>
            <Typography selectable style={{ lineHeight: 23 }}>
              {t(`${key}.body`)}
            </Typography>
          </View>
        ))
      )}
    </ScrollScreen>
  );
}

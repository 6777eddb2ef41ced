import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { CREDITS } from './credits';

export function CreditList() {
  const { t } = useTranslation();
  return CREDITS.map(({ group, credits }) => (
    <Section key={group} title={t(`account.credits.${group}.title`)}>
      <Typography color="foreground-muted" className="-mt-2 mb-2">
        {t(`account.credits.${group}.body`)}
      </Typography>
      <RowGroup>
        {credits.map(({ name, author, licence, url }) => (
          <View key={name} className="gap-0.5 py-3">
            <Typography variant="label">{name}</Typography>
            <Typography variant="caption">
              {`${author} · ${licence ?? t('account.credits.publicDomain')}`}
            </Typography>
            <Typography selectable variant="caption" color="foreground-muted">
              {url}
            </Typography>
          </View>
        ))}
      </RowGroup>
    </Section>
  ));
}

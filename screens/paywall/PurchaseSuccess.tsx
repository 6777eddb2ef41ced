import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PictureIntro } from '../../components/PictureIntro';
import { ScrollScreen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useStore';
import { selectProfile } from '../../store/account';
import { PlanBenefits } from './PlanBenefits';

export function PurchaseSuccess({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tier, familyId } = useAppSelector(selectProfile);
  const canCreateFamily = tier === 'family' && familyId === null;

  const footer = (
    <>
      {canCreateFamily && (
        <Button
          label={t('paywall.success.setUpFamily')}
          onPress={() => navigation.dispatch(StackActions.popTo('Family'))}
        />
      )}
      <Button
        variant={canCreateFamily ? 'secondary' : 'primary'}
        label={t('common.done')}
        onPress={navigation.goBack}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <View className="grow justify-center gap-5">
        <PictureIntro
          discSize={144}
          picture="party_popper"
          title={title}
          message={t(
            `paywall.success.${tier === 'family' ? 'family' : 'premium'}`,
          )}
        />
        <Card className="p-3">
          <PlanBenefits hasFamily={tier === 'family'} />
        </Card>
      </View>
    </ScrollScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { JoinForm } from '../../components/JoinForm';
import { NeedsConnectionNotice } from '../../components/NeedsConnectionNotice';
import { PictureCard } from '../../components/PictureCard';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppSelector } from '../../hooks/useStore';
import {
  useCreateFamilyMutation,
  useJoinFamilyMutation,
} from '../../services/api/generated';
import { showErrorToast } from '../../services/toast';
import { selectProfile } from '../../store/account';
import { MergeSheet } from './MergeSheet';
import { useEnterFamily } from './useEnterFamily';

/** The Family screen of a user who is in no family. */
export function FamilySetup() {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const navigation = useNavigation();
  const runOnline = useOnlineAction();
  const { enterFamily, mergeOffer } = useEnterFamily();
  const [createFamily] = useCreateFamilyMutation();
  const [joinFamily] = useJoinFamilyMutation();
  const hasFamilyPlan = useAppSelector(
    state => selectProfile(state).tier === 'family',
  );
  const [isCreating, setIsCreating] = useState(false);

  async function createOwnFamily(): Promise<void> {
    setIsCreating(true);
    await enterFamily(mergePantry =>
      createFamily({ createFamilyRequest: { mergePantry } }).unwrap(),
    ).catch(error => showErrorToast(formatError(error)));
    setIsCreating(false);
  }

  const joinByCode = (code: string) =>
    enterFamily(mergePantry =>
      joinFamily({ joinFamilyRequest: { code, mergePantry } }).unwrap(),
    );

  return (
    <>
      <NeedsConnectionNotice />
      <PictureCard
        picture="house_with_garden"
        title={t('family.setup.title')}
        message={t('family.setup.message')}
      >
        {hasFamilyPlan ? (
          <Button
            label={t('family.setup.create')}
            isLoading={isCreating}
            onPress={() => runOnline(createOwnFamily)}
          />
        ) : (
          <Button
            icon={Lock}
            label={t('family.setup.getPlan')}
            onPress={() => navigation.navigate('Paywall', { reason: 'family' })}
          />
        )}
      </PictureCard>
      <Section title={t('family.setup.joinTitle')}>
        <JoinForm
          hint={t('family.setup.joinMessage')}
          label={t('family.setup.codeLabel')}
          onJoin={joinByCode}
        />
      </Section>
      <MergeSheet
        isOpen={mergeOffer !== null}
        onClose={() => mergeOffer?.resolve(null)}
        onChoose={shouldMerge => mergeOffer?.resolve(shouldMerge)}
      />
    </>
  );
}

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
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useSyncedRequest } from '../../hooks/useSyncedRequest';
import {
  useCreateFamilyMutation,
  useJoinFamilyMutation,
} from '../../services/api/generated';
import { showErrorToast } from '../../services/toast';
import { selectProfile } from '../../store/account';
import { selectIsOnline } from '../../store/device';
import { selectActiveItems } from '../../store/pantry';
import { preferencesChanged } from '../../store/preferences';
import { MergeSheet } from './MergeSheet';

/** Null when the user dismisses the offer, which cancels the request. */
type MergeChoice = boolean | null;

/** The Family screen of a user who is in no family. */
export function FamilySetup() {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runOnline = useOnlineAction();
  const runSynced = useSyncedRequest();
  const [createFamily] = useCreateFamilyMutation();
  const [joinFamily] = useJoinFamilyMutation();
  const hasFamilyPlan = useAppSelector(
    state => selectProfile(state).tier === 'family',
  );
  const shouldOfferMerge = useAppSelector(
    state => selectIsOnline(state) && selectActiveItems(state).length > 0,
  );
  const [mergeOffer, setMergeOffer] = useState<{
    resolve(choice: MergeChoice): void;
  } | null>(null);
  const [isCreating, setIsCreating] = useState(false);

  async function enterFamily(
    request: (mergePantry: boolean) => Promise<unknown>,
  ): Promise<void> {
    const mergePantry =
      shouldOfferMerge &&
      (await new Promise<MergeChoice>(resolve => setMergeOffer({ resolve })));
    setMergeOffer(null);
    if (mergePantry !== null) {
      await runSynced(() => request(mergePantry));
      dispatch(preferencesChanged({ selectedListId: null }));
    }
  }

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

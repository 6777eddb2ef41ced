import { FamilyScreen } from '../../screens/family/FamilyScreen';
import { PaywallScreen } from '../../screens/paywall/PaywallScreen';
import { ListDetailsScreen } from '../../screens/shopping/ListDetailsScreen';
import { MODAL_OPTIONS, Stack } from '../stack';

export type PaywallReason =
  'scans' | 'recipes' | 'voice' | 'health' | 'family' | 'upgrade';

export type SharingParamList = {
  Family: undefined;
  ListDetails: { listId: string };
  Paywall: { reason: PaywallReason };
};

export const sharingRoutes = (
  <>
    <Stack.Screen name="Family" getComponent={() => FamilyScreen} />
    <Stack.Screen name="ListDetails" getComponent={() => ListDetailsScreen} />
    <Stack.Screen
      name="Paywall"
      getComponent={() => PaywallScreen}
      options={MODAL_OPTIONS}
    />
  </>
);

import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import type { LegalDocument } from '../../screens/account/legalDocuments';
import { LegalScreen } from '../../screens/account/LegalScreen';
import { ForgotPasswordScreen } from '../../screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { VerifyEmailScreen } from '../../screens/auth/VerifyEmailScreen';
import { FoodSavedScreen } from '../../screens/savings/FoodSavedScreen';
import { Stack } from '../stack';

export type AccountParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  VerifyEmail: undefined;
  DeleteAccount: undefined;
  FoodSaved: undefined;
  Legal: { document: LegalDocument };
};

const legalRoute = (
  <Stack.Screen name="Legal" getComponent={() => LegalScreen} />
);

export const signedOutRoutes = (
  <>
    <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
    <Stack.Screen name="SignUp" getComponent={() => SignUpScreen} />
    <Stack.Screen
      name="ForgotPassword"
      getComponent={() => ForgotPasswordScreen}
    />
    <Stack.Screen
      name="ResetPassword"
      getComponent={() => ResetPasswordScreen}
    />
    {legalRoute}
  </>
);

export const accountRoutes = (
  <>
    <Stack.Screen name="VerifyEmail" getComponent={() => VerifyEmailScreen} />
    <Stack.Screen
      name="DeleteAccount"
      getComponent={() => DeleteAccountScreen}
    />
    <Stack.Screen name="FoodSaved" getComponent={() => FoodSavedScreen} />
    {legalRoute}
  </>
);

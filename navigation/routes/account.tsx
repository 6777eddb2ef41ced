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

const legalRoute = <Stack.Screen name="Legal" component={LegalScreen} />;

export const signedOutRoutes = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    {legalRoute}
  </>
);

export const accountRoutes = (
  <>
    <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="FoodSaved" component={FoodSavedScreen} />
    {legalRoute}
  </>
);

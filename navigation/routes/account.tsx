import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { Stack } from '../stack';

export type AccountParamList = {
  SignIn: undefined;
  SignUp: undefined;
  Legal: { document: 'privacy' | 'terms' | 'credits' };
};

export const signedOutRoutes = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
  </>
);

export const accountRoutes = <></>;

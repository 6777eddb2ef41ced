import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Location } from '../services/api/generated';
import type { AccountParamList } from './routes/account';
import type { CaptureParamList } from './routes/capture';
import type { HealthParamList } from './routes/health';
import type { PantryParamList } from './routes/pantry';
import type { RecipesParamList } from './routes/recipes';
import type { SharingParamList } from './routes/sharing';

export type TabParamList = {
  Home: undefined;
  Pantry: { location?: Location } | undefined;
  Recipes: undefined;
  Shopping: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  CaptureParamList &
  HealthParamList &
  PantryParamList &
  RecipesParamList &
  SharingParamList;

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    ScreenProps<'Tabs'>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}

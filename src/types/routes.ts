import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { SetupStep } from '../../domain/account';
import type { ContactInput } from '../../domain/contact';
import type { Position } from '../../domain/position';
import type { Place, PlanChoices } from '../../domain/trip/trip';
import type { FirstAidTopic } from '../i18n/en/firstAidTopics';

export type OnboardingStep = SetupStep | 'permissions';
export type PlaceRole = 'start' | 'destination';
export type PickedPlace = { role: PlaceRole; place: Place };
export type ImportedContact = Pick<ContactInput, 'name' | 'phone' | 'email'>;

export type TabRoutes = {
  Home: undefined;
  Trips: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  SignInAgain: undefined;
  Welcome: undefined;
  Onboarding: { step: OnboardingStep };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Profile: undefined;
  WatercraftList: undefined;
  WatercraftEdit: { id?: string };
  Contacts: undefined;
  ContactEdit: { id?: string; imported?: ImportedContact };
  ContactImport: undefined;
  Permissions: undefined;
  NewPlan: { picked?: PickedPlace };
  PlanSummary: { choices: PlanChoices };
  PlaceSearch: { role: PlaceRole; start?: Place };
  PlacePin: { role: PlaceRole; centre?: Position; pin?: Position };
  ActiveTrip: { tripId: string; sheet?: 'extend' | 'end' };
  TripDetail: { tripId: string };
  SignalLight: undefined;
  FirstAid: undefined;
  FirstAidSteps: { topic: FirstAidTopic; step: number };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type Navigation = NativeStackNavigationProp<StackRoutes>;

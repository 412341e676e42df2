import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FIRST_AID_TOPICS } from '../i18n/en/firstAidTopics';
import { ActiveTripScreen } from '../screens/ActiveTripScreen';
import { ContactEditScreen } from '../screens/ContactEditScreen';
import { ContactImportScreen } from '../screens/ContactImportScreen';
import { ContactsScreen } from '../screens/ContactsScreen';
import { FirstAidScreen } from '../screens/FirstAidScreen';
import { FirstAidStepsScreen } from '../screens/FirstAidStepsScreen';
import { NewPlanScreen } from '../screens/NewPlanScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PermissionsScreen } from '../screens/PermissionsScreen';
import { PlacePinScreen } from '../screens/PlacePinScreen';
import { PlaceSearchScreen } from '../screens/PlaceSearchScreen';
import { PlanSummaryScreen } from '../screens/PlanSummaryScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { SignalLightScreen } from '../screens/SignalLightScreen';
import { SignInAgainScreen } from '../screens/SignInAgainScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { TripDetailScreen } from '../screens/TripDetailScreen';
import { WatercraftEditScreen } from '../screens/WatercraftEditScreen';
import { WatercraftListScreen } from '../screens/WatercraftListScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useTheme } from '../theme/ThemeContext';
import type { StackRoutes } from '../types/routes';
import { navigationTheme } from './appearance';
import { MainTabs } from './MainTabs';

const { Navigator, Group, Screen } = createNativeStackNavigator<StackRoutes>();

export function RootStack({ stage }: { stage: 'signedOut' | 'onboarding' | 'ready' }): ReactNode {
  const { t } = useTranslation();
  const { colours, isDark } = useTheme();

  return (
    <NavigationContainer theme={navigationTheme(colours, isDark)}>
      <Navigator
        screenOptions={{
          headerTintColor: colours.onHeader,
          headerBackButtonDisplayMode: 'minimal',
          headerBackButtonMenuEnabled: false,
        }}
      >
        {stage === 'signedOut' && (
          <Screen name="SignIn" component={SignInScreen} options={{ title: t('appName') }} />
        )}
        {stage === 'onboarding' && (
          <Group>
            <Screen name="Welcome" component={WelcomeScreen} options={{ title: t('appName') }} />
            <Screen
              name="Onboarding"
              component={OnboardingScreen}
              getId={({ params }) => params.step}
              options={({ route }) => ({ title: t(`welcome.steps.${route.params.step}`) })}
            />
          </Group>
        )}
        {stage === 'ready' && (
          <Group>
            <Screen
              name="Tabs"
              component={MainTabs}
              options={{ headerShown: false, title: t('appName') }}
            />
            <Screen
              name="Profile"
              component={ProfileScreen}
              options={{ title: t('profile.title') }}
            />
            <Screen
              name="WatercraftList"
              component={WatercraftListScreen}
              options={{ title: t('craft.title') }}
            />
            <Screen
              name="WatercraftEdit"
              component={WatercraftEditScreen}
              options={({ route }) => ({ title: t(route.params.id ? 'craft.edit' : 'craft.new') })}
            />
            <Screen
              name="Contacts"
              component={ContactsScreen}
              options={{ title: t('contacts.title') }}
            />
            <Screen
              name="Permissions"
              component={PermissionsScreen}
              options={{ title: t('permissions.title') }}
            />
            <Screen name="NewPlan" component={NewPlanScreen} options={{ title: t('plan.title') }} />
            <Screen
              name="PlaceSearch"
              component={PlaceSearchScreen}
              options={({ route }) => ({ title: t(`place.${route.params.role}.title`) })}
            />
            <Screen
              name="PlacePin"
              component={PlacePinScreen}
              options={({ route }) => ({ title: t(`place.${route.params.role}.title`) })}
            />
            <Screen
              name="PlanSummary"
              component={PlanSummaryScreen}
              options={{ title: t('summary.title') }}
            />
            <Screen
              name="ActiveTrip"
              component={ActiveTripScreen}
              options={{ title: t('trip.title') }}
            />
            <Screen
              name="TripDetail"
              component={TripDetailScreen}
              options={{ title: t('history.detailTitle') }}
            />
            <Screen
              name="SignalLight"
              component={SignalLightScreen}
              options={{ title: t('light.title') }}
            />
          </Group>
        )}
        {stage !== 'signedOut' && (
          <Group>
            <Screen
              name="ContactEdit"
              component={ContactEditScreen}
              options={({ route }) => ({
                title: t(route.params.id ? 'contacts.edit' : 'contacts.new'),
              })}
            />
            <Screen
              name="ContactImport"
              component={ContactImportScreen}
              options={{ title: t('contacts.import.title') }}
            />
            <Screen
              name="SignInAgain"
              component={SignInAgainScreen}
              options={{ title: t('signIn.again') }}
            />
          </Group>
        )}
        <Screen
          name="FirstAid"
          component={FirstAidScreen}
          options={{ title: t('firstAid.title') }}
        />
        <Screen
          name="FirstAidSteps"
          component={FirstAidStepsScreen}
          options={({ route }) => ({ title: FIRST_AID_TOPICS[route.params.topic].title })}
        />
      </Navigator>
    </NavigationContainer>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';

import { AboutScreen } from '@/features/about/AboutScreen';
import { PrivacyScreen } from '@/features/about/PrivacyScreen';
import { AccountScreen } from '@/features/account/AccountScreen';
import { BackupScreen } from '@/features/backup/BackupScreen';
import { CsvExportScreen } from '@/features/csv/CsvExportScreen';
import { CsvImportScreen } from '@/features/csv/CsvImportScreen';
import { FriendDetailScreen } from '@/features/friends/FriendDetailScreen';
import { FriendsScreen } from '@/features/friends/FriendsScreen';
import { GoalScreen } from '@/features/goal/GoalScreen';
import { HistoryScreen } from '@/features/history/HistoryScreen';
import { ReadingDetailScreen } from '@/features/history/ReadingDetailScreen';
import { IntegrationsScreen } from '@/features/integrations/IntegrationsScreen';
import { PasscodeScreen } from '@/features/lock/PasscodeScreen';
import { ManualEntryScreen } from '@/features/manualEntry/ManualEntryScreen';
import { MeasurementScreen } from '@/features/measurement/MeasurementScreen';
import { MemberEditScreen } from '@/features/members/MemberEditScreen';
import { ScalePairingScreen } from '@/features/pairing/ScalePairingScreen';
import { AlarmEditScreen } from '@/features/settings/AlarmEditScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { useAlarmNavigation } from '@/features/settings/useAlarmNavigation';
import { TrendScreen } from '@/features/trend/TrendScreen';
import type { StackRoutes, TabRoutes } from '@/routes';
import { useTheme } from '@/theme/theme';

import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

/** On iOS 26, a swipe back from anywhere on the screen would compete with a drag across a chart. */
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.background },
    }),
    [scheme, colors],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="AlarmEdit" component={AlarmEditScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="CsvExport" component={CsvExportScreen} />
        <Stack.Screen name="CsvImport" component={CsvImportScreen} />
        <Stack.Screen name="FriendDetail" component={FriendDetailScreen} />
        <Stack.Screen name="Goal" component={GoalScreen} />
        <Stack.Screen name="Integrations" component={IntegrationsScreen} />
        <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
        <Stack.Screen name="MemberEdit" component={MemberEditScreen} />
        <Stack.Screen name="Passcode" component={PasscodeScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="ReadingDetail" component={ReadingDetailScreen} />
        <Stack.Screen name="ScalePairing" component={ScalePairingScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function TabNavigator(): ReactElement {
  useAlarmNavigation();
  return (
    <Tab.Navigator
      initialRouteName="Measurement"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Trend" component={TrendScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Measurement" component={MeasurementScreen} />
      <Tab.Screen name="Friends" component={FriendsScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AboutScreen, PrivacyScreen } from '@/features/about';
import { AccountScreen } from '@/features/account';
import { AlarmEditScreen, useAlarmNavigation } from '@/features/alarms';
import { BackupScreen } from '@/features/backup';
import { CsvExportScreen, CsvImportScreen } from '@/features/csv';
import { EstimatesScreen, CalibrationScreen } from '@/features/estimates';
import { FriendDetailScreen, FriendsScreen } from '@/features/friends';
import { GoalScreen, GoalEditScreen } from '@/features/goal';
import { HistoryScreen, ReadingDetailScreen } from '@/features/history';
import { IntegrationsScreen } from '@/features/integrations';
import { PasscodeScreen } from '@/features/lock';
import { ManualEntryScreen } from '@/features/manualEntry';
import { MeasurementScreen } from '@/features/measurement';
import { MemberEditScreen } from '@/features/members';
import { ReportScreen } from '@/features/report';
import { ScalePairingScreen, ScaleCheckScreen } from '@/features/scale';
import { SettingsScreen } from '@/features/settings';
import { TrendScreen } from '@/features/trend';
import type { StackRoutes, TabRoutes } from '@/routes';
import { useTheme } from '@/theme/theme';

import { TabBar } from './TabBar';
import { useReturnToMeasurement } from './useReturnToMeasurement';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

/** On iOS 26, a swipe back from anywhere on the screen would compete with a drag across a chart. */
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.background },
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="AlarmEdit" component={AlarmEditScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Calibration" component={CalibrationScreen} />
        <Stack.Screen name="CsvExport" component={CsvExportScreen} />
        <Stack.Screen name="CsvImport" component={CsvImportScreen} />
        <Stack.Screen name="Estimates" component={EstimatesScreen} />
        <Stack.Screen name="FriendDetail" component={FriendDetailScreen} />
        <Stack.Screen name="Goal" component={GoalScreen} />
        <Stack.Screen name="GoalEdit" component={GoalEditScreen} />
        <Stack.Screen name="Integrations" component={IntegrationsScreen} />
        <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
        <Stack.Screen name="MemberEdit" component={MemberEditScreen} />
        <Stack.Screen name="Passcode" component={PasscodeScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="ReadingDetail" component={ReadingDetailScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="ScaleCheck" component={ScaleCheckScreen} />
        <Stack.Screen name="ScalePairing" component={ScalePairingScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function TabNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  useAlarmNavigation();
  useReturnToMeasurement();
  return (
    <Tab.Navigator
      initialRouteName="Measurement"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'fade' }}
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

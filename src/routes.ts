import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MemberProfile } from './domain/members/member';
import type { MetricKey } from './domain/metrics/metrics';

export type TabRoutes = {
  Trend: { metricKey: MetricKey } | undefined;
  History: undefined;
  Measurement: undefined;
  Friends: undefined;
  Account: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  About: undefined;
  AlarmEdit: { alarmId: string } | undefined;
  Backup: undefined;
  Calibration: { memberId: string };
  CsvExport: undefined;
  CsvImport: undefined;
  Estimates: { memberId: string };
  FriendDetail: { friendId: string };
  Goal: undefined;
  GoalEdit: undefined;
  Integrations: undefined;
  ManualEntry: { readingId: string } | undefined;
  MemberEdit:
    { memberId?: string; selectsNewMember?: boolean; prefill?: Partial<MemberProfile> } | undefined;
  Passcode: { action: 'enable' | 'change' | 'disable' };
  Privacy: undefined;
  ReadingDetail: { readingId: string };
  Report: { memberId: string };
  ScaleCheck: undefined;
  ScalePairing: undefined;
  Settings: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation()`
    interface RootParamList extends StackRoutes {}
  }
}

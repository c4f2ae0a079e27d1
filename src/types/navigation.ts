import type { CompositeNavigationProp, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { DrawnCard } from './deck';
import type { DayKey } from './time';

export type TabParamList = {
  Today: undefined;
  Cards: undefined;
  Stats: undefined;
  Settings: undefined;
};

/** The screens below the ad slot. */
export type MainStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CardDetail: { cardId: number; startsAtHistory?: boolean };
  DayDetail: { dayKey: DayKey };
  Spread: { dayKey: DayKey };
  LuckyPair: DrawnCard;
  Palette: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  OnboardingReminders: undefined;
  Main: NavigatorScreenParams<MainStackParamList> | undefined;
  LogDay: { dayKey: DayKey };
};

export type MainNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<MainStackParamList>,
  NativeStackNavigationProp<RootStackParamList>
>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type MainScreenProps<Name extends keyof MainStackParamList> = NativeStackScreenProps<
  MainStackParamList,
  Name
>;

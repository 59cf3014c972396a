import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { WorkoutSource } from '@/lib/domain/workout-source';

export type TabParamList = {
  Home: undefined;
  Library: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** A day of the active plan or, with `templateId`, a preview of a stock plan's day. */
  DayDetail: { dayIndex: number; templateId?: string };
  DayEditor: { dayIndex: number };
  PlanPreview: { templateId: string };
  PlanSummary: { planId: string };
  /** Without `source` the stored checkpoint is resumed. */
  Player: { source?: WorkoutSource };
  SessionComplete: { sessionId: string };
  ExerciseDetail: { exerciseId: string };
  /** Without `routineId` a new routine is created, beginning with `exerciseId` if given. */
  RoutineEditor: { routineId?: string; exerciseId?: string };
  Routines: undefined;
  History: undefined;
  SessionDetail: { sessionId: string };
  /** Without `entryId` a new entry is added. */
  WeightEditor: { entryId?: string };
  WeightLog: undefined;
  PersonalBests: undefined;
  ExerciseProgress: { exerciseId: string };
  EditProfile: undefined;
  Dumbbells: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  // React Navigation types `useNavigation` through this global interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}

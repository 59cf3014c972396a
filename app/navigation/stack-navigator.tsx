import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useDataLifecycle } from '@/hooks/use-data-lifecycle';
import { useStore } from '@/hooks/use-store';

import { AboutScreen } from '../screens/about-screen';
import { DayDetailScreen } from '../screens/day-detail-screen';
import { DayEditorScreen } from '../screens/day-editor-screen';
import { DumbbellsScreen } from '../screens/dumbbells-screen';
import { EditProfileScreen } from '../screens/edit-profile-screen';
import { ExerciseDetailScreen } from '../screens/exercise-detail-screen';
import { ExerciseProgressScreen } from '../screens/exercise-progress-screen';
import { HistoryScreen } from '../screens/history-screen';
import { OnboardingScreen } from '../screens/onboarding-screen';
import { PersonalBestsScreen } from '../screens/personal-bests-screen';
import { PlanPreviewScreen } from '../screens/plan-preview-screen';
import { PlanSummaryScreen } from '../screens/plan-summary-screen';
import { PlayerScreen } from '../screens/player-screen';
import { RoutineEditorScreen } from '../screens/routine-editor-screen';
import { RoutinesScreen } from '../screens/routines-screen';
import { SessionCompleteScreen } from '../screens/session-complete-screen';
import { SessionDetailScreen } from '../screens/session-detail-screen';
import { WeightEditorScreen } from '../screens/weight-editor-screen';
import { WeightLogScreen } from '../screens/weight-log-screen';
import type { StackParamList } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParamList>();

// From iOS 26 a swipe anywhere goes back, which would compete with dragging the coach.
const WITH_EDGE_SWIPE_BACK = { fullScreenGestureEnabled: false };
const WITHOUT_SWIPE_BACK = { gestureEnabled: false };

export function StackNavigator(): ReactElement {
  const needsOnboarding = useStore((state) => state.needsOnboarding);
  useDataLifecycle();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {needsOnboarding ? (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      ) : (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="DayDetail" component={DayDetailScreen} />
          <Stack.Screen name="DayEditor" component={DayEditorScreen} />
          <Stack.Screen name="PlanPreview" component={PlanPreviewScreen} />
          <Stack.Screen name="PlanSummary" component={PlanSummaryScreen} />
          <Stack.Screen name="Player" component={PlayerScreen} options={WITHOUT_SWIPE_BACK} />
          <Stack.Screen
            name="SessionComplete"
            component={SessionCompleteScreen}
            options={WITHOUT_SWIPE_BACK}
          />
          <Stack.Screen
            name="ExerciseDetail"
            component={ExerciseDetailScreen}
            options={WITH_EDGE_SWIPE_BACK}
          />
          <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
          <Stack.Screen name="Routines" component={RoutinesScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
          <Stack.Screen name="WeightEditor" component={WeightEditorScreen} />
          <Stack.Screen name="WeightLog" component={WeightLogScreen} />
          <Stack.Screen name="PersonalBests" component={PersonalBestsScreen} />
          <Stack.Screen name="ExerciseProgress" component={ExerciseProgressScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="Dumbbells" component={DumbbellsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}

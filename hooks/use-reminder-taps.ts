import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { isRestDay } from '@/lib/domain/plan';
import { findActivePlan } from '@/lib/domain/plan-progress';
import { refreshToday } from '@/lib/store/actions/lifecycle';

import { useAppStore } from './use-store';

const UNINTERRUPTIBLE_ROUTES = ['Player', 'SessionComplete'];

/** A tap on a reminder opens today's workout, or Home when there is none or one is unfinished. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const store = useAppStore();

  useEffect(() => {
    function openTodaysWorkout(): void {
      const routes = navigation.getState()?.routes ?? [];
      if (routes.some(({ name }) => UNINTERRUPTIBLE_ROUTES.includes(name))) return;
      // The tap can arrive before the foreground event that ends yesterday's rest day.
      refreshToday(store);
      const { plans, checkpoint } = store.getState();
      const dayIndex = findActivePlan(plans)?.currentDay;
      if (dayIndex === undefined || isRestDay(dayIndex) || checkpoint) {
        navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
      } else {
        navigation.navigate('DayDetail', { dayIndex });
      }
    }
    return store.services.notifier.subscribeToTaps(openTodaysWorkout);
  }, [navigation, store]);
}

import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import type { RootStackParamList, TabParamList } from '../navigation/routes';

interface TaskOpener {
  isTaskOpen: (taskId: string) => boolean;
  /** Closes the screens and sheets above the list, so that Back leads to the list. */
  openTask: (taskId: string) => void;
  openTab: (tabName: keyof TabParamList) => void;
}

/** Navigates from outside a screen, whichever screen is on top. */
export function useTaskOpener(): TaskOpener {
  const navigation = useContext(NavigationContainerRefContext);
  return useMemo(() => {
    function isTaskOpen(taskId: string): boolean {
      const route = navigation?.getCurrentRoute();
      return (
        route?.name === 'TaskDetail' &&
        (route.params as RootStackParamList['TaskDetail']).taskId === taskId
      );
    }

    return {
      isTaskOpen,
      openTask(taskId) {
        if (!isTaskOpen(taskId)) {
          navigation?.dispatch(StackActions.popTo('Tabs'));
          navigation?.dispatch(StackActions.push('TaskDetail', { taskId }));
        }
      },
      openTab: tabName =>
        navigation?.dispatch(StackActions.popTo('Tabs', { screen: tabName })),
    };
  }, [navigation]);
}

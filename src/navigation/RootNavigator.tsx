import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { NotificationHost } from '../components/notifications/NotificationHost';
import { SyncNotices } from '../components/sync/SyncNotices';
import { useRuntime } from '../context/RuntimeContext';
import { ToastProvider } from '../context/ToastContext';
import { isCodeUnexpired } from '../screens/auth/signInRules';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { PhotoCaptureScreen } from '../screens/photos/PhotoCaptureScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { ReportProblemScreen } from '../screens/reports/ReportProblemScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SyncStatusScreen } from '../screens/settings/SyncStatusScreen';
import { ChecklistScreen } from '../screens/tasks/ChecklistScreen';
import { CompleteTaskScreen } from '../screens/tasks/CompleteTaskScreen';
import { TaskCompletedScreen } from '../screens/tasks/TaskCompletedScreen';
import { TaskDetailScreen } from '../screens/tasks/TaskDetailScreen';
import { useTheme, type Theme } from '../theme';
import type { RootStackParamList } from './routes';
import { renderScreenLayout } from './screenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const CODE_STEP_STATE: InitialState = {
  routes: [{ name: 'SignIn' }, { name: 'SignInCode' }],
};

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const base = isDark ? DarkTheme : DefaultTheme;
  const { primary, background, card, text, border } = colors;
  return {
    ...base,
    colors: { ...base.colors, primary, background, card, text, border },
  };
}

/** Remount it when the session changes, so that no route or toast outlives its worker. */
export function RootNavigator({
  isSignedIn,
}: {
  isSignedIn: boolean;
}): ReactElement {
  const { account } = useRuntime();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [isReady, setIsReady] = useState(false);
  const isAtCodeStep =
    !isSignedIn && isCodeUnexpired(account.getState().codeSentAt, Date.now());

  return (
    <ToastProvider>
      <NavigationContainer
        theme={navigationTheme}
        initialState={isAtCodeStep ? CODE_STEP_STATE : undefined}
        documentTitle={{ enabled: false }}
        onReady={() => setIsReady(true)}
      >
        <Stack.Navigator
          screenLayout={renderScreenLayout}
          screenOptions={{
            headerShown: false,
            animation: theme.isMotionReduced ? 'none' : 'default',
          }}
        >
          {isSignedIn ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
              <Stack.Screen
                name="CompleteTask"
                component={CompleteTaskScreen}
              />
              <Stack.Screen
                name="TaskCompleted"
                component={TaskCompletedScreen}
              />
              <Stack.Screen name="Checklist" component={ChecklistScreen} />
              <Stack.Screen
                name="PhotoCapture"
                component={PhotoCaptureScreen}
              />
              <Stack.Screen
                name="PhotoViewer"
                component={PhotoViewerScreen}
                // The iOS back swipe would take the swipe to the previous photo.
                options={{ animation: 'fade', gestureEnabled: false }}
              />
              <Stack.Screen
                name="ReportProblem"
                component={ReportProblemScreen}
              />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
            </>
          ) : (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
            </>
          )}
        </Stack.Navigator>
        {/* Both can navigate as soon as they mount. */}
        {isSignedIn && isReady && (
          <>
            <SyncNotices />
            <NotificationHost />
          </>
        )}
      </NavigationContainer>
    </ToastProvider>
  );
}

import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Today: undefined;
  Upcoming: undefined;
  Done: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignInCode: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TaskDetail: { taskId: string };
  CompleteTask: { taskId: string };
  TaskCompleted: { taskId: string };
  Checklist: { taskId: string };
  PhotoCapture: { taskId: string };
  PhotoViewer: { taskId: string; photoId: string };
  ReportProblem: { taskId: string };
  Settings: undefined;
  SyncStatus: undefined;
};

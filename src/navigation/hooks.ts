import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParamList } from './routes';

export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;

/** The root stack's navigation. Outside a screen, only `navigate`, `goBack` and `dispatch` exist. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function useRouteParams<
  Name extends keyof RootStackParamList,
>(): RootStackParamList[Name] {
  return useRoute<RouteProp<RootStackParamList, Name>>()
    .params as RootStackParamList[Name];
}

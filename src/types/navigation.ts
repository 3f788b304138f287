/* eslint-disable @typescript-eslint/no-empty-object-type -- These interfaces are filled by declaration merging. */
import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

// Each feature adds its routes to these two interfaces from its own file in `routes/`.
// Parameters hold IDs and other short strings only, because they become part of the URL.

export interface TabParams {}

export interface StackParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

// React Navigation needs type aliases: an interface has no implicit index signature.
export type TabParamList = { [Name in keyof TabParams]: TabParams[Name] };
export type AppStackParamList = { [Name in keyof StackParams]: StackParams[Name] };

/** For `useNavigation<AppNavigation>()`, where a screen needs `push`, `replace` or `popTo`. */
export type AppNavigation = NativeStackNavigationProp<AppStackParamList>;
export type StackRoute<Name extends keyof AppStackParamList> = RouteProp<AppStackParamList, Name>;
export type TabRoute<Name extends keyof TabParamList> = RouteProp<TabParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}

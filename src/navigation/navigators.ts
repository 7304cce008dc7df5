import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createStackNavigator,
  TransitionPresets,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import type { RootParamList, TabParamList } from './types';

export const Stack = createStackNavigator<RootParamList>();
export const Tab = createBottomTabNavigator<TabParamList>();

/** Each screen draws its own header. */
const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

export function useStackOptions(): StackNavigationOptions {
  return useReducedMotion() ? { ...STACK_OPTIONS, animation: 'none' } : STACK_OPTIONS;
}

/** A full-screen form or scanner that slides up. A swipe would conflict with its scrolling. */
export const MODAL_OPTIONS: StackNavigationOptions = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  gestureEnabled: false,
};

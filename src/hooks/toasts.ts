import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastExtras {
  isProblem?: boolean;
  undo?: () => unknown;
}

const BRIEF_MS = 2500;
const LONG_MS = 7000;

export const showToast = (text: string, extras: ToastExtras = {}) => {
  const visibilityTime = extras.isProblem || extras.undo ? LONG_MS : BRIEF_MS;
  Toast.show({ text1: text, props: extras, visibilityTime });
  AccessibilityInfo.announceForAccessibility(text);
};

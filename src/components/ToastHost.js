import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { SPACING } from '../constants/theme';
import StatusPill from './StatusPill';

const TOAST_CONFIG = {
  success: ({ text1 }) => (
    <StatusPill icon="checkmark-circle" iconColor="onSummaryPositive" text={text1} />
  ),
  error: ({ text1 }) => <StatusPill icon="alert-circle" text={text1} />,
};
const VISIBILITY_MS = { success: 3000, error: 5000 };

/** `type` is `success` or `error`. */
export function showToast(type, text) {
  Toast.show({ type, text1: text, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(text);
}

export default function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.sm} />;
}

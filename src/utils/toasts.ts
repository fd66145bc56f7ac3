import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {getErrorMessage} from '../services/ApiError';

function displayToast(
  type: 'success' | 'error',
  message: string,
  visibilityTime: number,
): void {
  Toast.show({type, text1: message, visibilityTime});
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  displayToast('success', message, 2000);
}

/** Takes a message, or the error of a failed request. */
export function showErrorToast(error: unknown): void {
  displayToast(
    'error',
    typeof error === 'string' ? error : getErrorMessage(error),
    4000,
  );
}

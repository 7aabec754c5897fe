import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastContent {
  kind: 'success' | 'info' | 'error';
  title: string;
  message?: string;
  action?: ToastAction;
}

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

export const showToast = (content: ToastContent): void =>
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: content.action || content.message ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });

export const hideToast = (): void => Toast.hide();

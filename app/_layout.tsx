export { StackNavigator as default } from '@/components/navigation/StackNavigator';
export { CrashScreen as ErrorBoundary } from '@/screens/failure/FailureScreen';

/** A screen that a link opens has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };

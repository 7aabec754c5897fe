import { router } from 'expo-router';

/** Shows the Map tab from any screen. */
export const openMap = (): void => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/'));

/** A screen that was opened by a link has no history, and returns to the map. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

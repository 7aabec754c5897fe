import type { ViewStyle } from 'react-native';

export const LIST_CONTENT_STYLE: ViewStyle = { paddingHorizontal: 16, paddingBottom: 24 };

/** A filter or a sort replaces the rows, so the list must not scroll to follow one of them. */
export const NO_SCROLL_ANCHORING = { disabled: true };

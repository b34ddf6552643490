import type { ViewStyle } from 'react-native';

/** What a view needs so that a browser neither scrolls nor selects while it is dragged on. */
export const dragSurface: ViewStyle = {};

import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

/** Whether the window has room for a side rail and for centred dialogs. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}

/** Whether the window has room for a list beside the item that it opens. */
export function useIsSplit(): boolean {
  return useWindowDimensions().width >= sizes.split;
}

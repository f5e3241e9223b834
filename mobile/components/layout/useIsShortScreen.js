import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 660;

export function useIsShortScreen() {
  return useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
}

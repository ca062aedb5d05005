import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme/tokens';

export const useIsWide = () => useWindowDimensions().width >= sizes.wideScreen;

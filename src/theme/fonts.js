import Ionicons from '@expo/vector-icons/Ionicons';
import { FONT_FAMILY } from './typography';

export const FONT_ASSETS = {
  ...Ionicons.font,
  [FONT_FAMILY.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [FONT_FAMILY.semibold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  [FONT_FAMILY.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
};

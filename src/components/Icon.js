import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from 'context/ThemeContext';
import { SIZE } from 'theme/tokens';

/** A decorative Ionicons glyph. `color` is a key of the theme's colours. */
export function Icon({ name, color = 'text', size = SIZE.icon }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

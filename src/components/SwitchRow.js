import { View } from 'react-native';
import { createStyles } from 'context/ThemeContext';
import { RADIUS } from 'theme/tokens';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A ListRow that is a switch. The whole row is the target, so the indicator is only drawn. */
export function SwitchRow({ isOn, onChange, ...props }) {
  const styles = useStyles();

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb}>
            {isOn && <Icon name="checkmark" color="primary" size={16} />}
          </View>
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  track: { width: 52, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.borderStrong },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));

import { Platform, View } from 'react-native';
import { Icon } from 'components/Icon';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { createStyles } from 'context/ThemeContext';
import { RADIUS, SHADOW, SIZE, SPACING } from 'theme/tokens';

const TAB_ICONS = {
  Today: 'sunny',
  Food: 'restaurant',
  Progress: 'stats-chart',
  Account: 'person',
};
// iOS has no trait for a tab, and VoiceOver would not announce it as a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const QUICK_LOG_BORDER_WIDTH = 5;
const QUICK_LOG_SIZE = SIZE.button + 2 * QUICK_LOG_BORDER_WIDTH;

export function TabBar({ state, navigation, insets, onQuickLog }) {
  const styles = useStyles();

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, index === state.routes.length / 2 && styles.afterQuickLog]}
            >
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                color={color}
              />
              <Text variant="label" color={color} numberOfLines={1}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Touchable aria-label="Quick log" onPress={onQuickLog} style={styles.quickLog}>
        <Icon name="add" color="onPrimary" size={32} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADIUS.gradientCard,
    borderTopRightRadius: RADIUS.gradientCard,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.raised,
  },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  afterQuickLog: { marginLeft: QUICK_LOG_SIZE },
  quickLog: {
    position: 'absolute',
    top: -SPACING.lg,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: QUICK_LOG_SIZE,
    height: QUICK_LOG_SIZE,
    borderWidth: QUICK_LOG_BORDER_WIDTH,
    borderRadius: RADIUS.pill,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));

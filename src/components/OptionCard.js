import { View } from 'react-native';
import { createStyles } from 'context/ThemeContext';
import { useLayout } from 'hooks/useLayout';
import { RADIUS, SIZE, SPACING } from 'theme/tokens';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INDICATOR_ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

/** A radio or checkbox drawn as a card, with an optional `icon`, `description` and `detail`. */
export function OptionCard({
  role = 'radio',
  icon,
  title,
  description,
  detail,
  isSelected,
  onPress,
}) {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const hasIcon = Boolean(icon) && !isLargeText;
  const indicator = (
    <Icon
      name={INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected']}
      color={isSelected ? 'primary' : 'borderStrong'}
    />
  );
  const detailText = detail && <Text variant="cardTitle">{detail}</Text>;

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {hasIcon ? <IconBadge icon={icon} size={44} /> : indicator}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {description && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
        {isLargeText && detailText}
      </View>
      {!isLargeText && detailText}
      {hasIcon && indicator}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  text: { flex: 1 },
}));

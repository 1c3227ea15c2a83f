import { StyleSheet, View } from 'react-native';
import { useLayout } from 'hooks/useLayout';
import { SIZE, SPACING } from 'theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a ListGroup: an `icon` or `leading` element, `title`, `description`, `value` and a
 * `trailing` element. With `onPress` it is a button, and `trailing` defaults to a chevron.
 */
export function ListRow({
  icon,
  leading,
  title,
  description,
  value,
  trailing,
  isDestructive,
  ...props
}) {
  const { isLargeText } = useLayout();
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-forward" color="textSecondary" size={20} />;
  const valueText = value && (
    <Text variant="secondary" color="textSecondary" style={!isLargeText && styles.inlineValue}>
      {value}
    </Text>
  );

  return (
    <Container style={styles.row} {...props}>
      {icon && !isLargeText && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />}
      {leading}
      <View style={styles.text}>
        <Text color={isDestructive ? 'danger' : 'text'}>{title}</Text>
        {description && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing ?? chevron}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.button,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  inlineValue: { maxWidth: '45%', textAlign: 'right' },
});

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Icon } from 'components/Icon';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { toggleShoppingItem } from 'store/food/shoppingList';
import { SIZE, SPACING } from 'theme/tokens';

/** Takes the fields of an item of `selectShoppingList`, so that a toggle renders only its own row. */
export const ShoppingRow = memo(function ShoppingRow(item) {
  const dispatch = useDispatch();
  const { name, amount, isChecked } = item;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      style={styles.row}
      onPress={() => dispatch(toggleShoppingItem(item))}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        color={isChecked ? 'success' : 'borderStrong'}
      />
      <View style={styles.text}>
        <Text color={isChecked ? 'textSecondary' : 'text'} style={isChecked && styles.checked}>
          {name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {amount}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.button,
    paddingVertical: SPACING.md,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  checked: { textDecorationLine: 'line-through' },
});

import { StyleSheet, View } from 'react-native';
import { Icon } from 'components/Icon';
import { Text } from 'components/Text';
import { SPACING } from 'theme/tokens';

const BENEFITS = [
  { icon: 'body-outline', text: 'Daily release, strength and walking' },
  { icon: 'restaurant-outline', text: 'Meals portioned to your day' },
  { icon: 'heart-outline', text: 'Everything included. No adverts.' },
];

export function Benefits({ isOnGradient }) {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} style={styles.row}>
          <Icon name={icon} color={isOnGradient ? 'onGradient' : 'primary'} size={22} />
          <Text color={isOnGradient ? 'onGradient' : 'text'}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});

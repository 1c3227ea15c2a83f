import { StyleSheet, View } from 'react-native';
import { IconBadge } from 'components/IconBadge';
import { Text } from 'components/Text';
import { PRODUCTS } from 'content/products';
import { getTrialReminderDate } from 'domain/subscription';
import { useLayout } from 'hooks/useLayout';
import { SPACING } from 'theme/tokens';
import { getLocalDate } from 'utils/dates';
import { formatDate } from 'utils/format';

function listEvents({ id, localizedPrice, trialEndsAt }) {
  const payment = { icon: 'card', text: `${localizedPrice}, then ${PRODUCTS[id].period}` };
  if (!trialEndsAt) return [{ ...payment, dateText: 'Today' }];

  return [
    { icon: 'lock-open', dateText: 'Today', text: 'Your free month starts' },
    {
      icon: 'notifications',
      dateText: formatDate(getTrialReminderDate(trialEndsAt), 'short'),
      text: 'We remind you',
    },
    { ...payment, dateText: formatDate(getLocalDate(trialEndsAt), 'short') },
  ];
}

export function BillingTimeline({ product }) {
  const { isLargeText } = useLayout();

  return (
    <View style={styles.list}>
      {listEvents(product).map(({ icon, dateText, text }) => (
        <View key={icon} accessible style={styles.row}>
          <IconBadge icon={icon} size={30} />
          <View style={[styles.text, !isLargeText && styles.row]}>
            <Text variant="secondaryStrong" style={styles.date}>
              {dateText}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  date: { minWidth: 52, flexShrink: 0 },
});

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { CardHeader } from 'components/CardHeader';
import { Dialog } from 'components/Dialog';
import { Pill } from 'components/Pill';
import { Text } from 'components/Text';
import { showErrorToast } from 'components/Toast';
import { PRODUCTS } from 'content/products';
import { getSubscriptionStatus, getTrialReminderDate, isTrialEnding } from 'domain/subscription';
import { selectNow } from 'store/app/slice';
import { selectEntitlement } from 'store/billing/slice';
import { openSubscriptionManagement } from 'store/billing/thunks';
import { getLocalDate } from 'utils/dates';
import { formatDate } from 'utils/format';

const PILLS = {
  trial: { label: 'Free month', tone: 'primary' },
  active: { label: 'Active', tone: 'success' },
  unconfirmed: { label: 'Renewing', tone: 'primary' },
  cancelled: { label: 'Cancelled', tone: 'notice' },
  expired: { label: 'Expired', tone: 'notice' },
};

function describeSubscription({ status, entitlement, now }) {
  if (status === 'none') return 'Subscribe to open your whole 24-week programme.';
  const { expiresAt, localizedPrice } = entitlement;
  if (expiresAt === null) return 'Your store’s subscription page has the details.';

  const dateText = formatDate(getLocalDate(expiresAt));
  if (status === 'unconfirmed')
    return `It was due to renew on ${dateText}. Connect so that we can check with the store.`;
  if (status === 'expired') return `Ended on ${dateText}. Your records are all still here.`;
  if (status === 'cancelled')
    return `You keep everything until ${dateText}, with nothing more to pay.`;

  const renewalText = `Renews on ${dateText} at ${localizedPrice}.`;
  const isReminderAhead = status === 'trial' && !isTrialEnding(entitlement, now);
  return isReminderAhead
    ? `${renewalText} We’ll remind you on ${formatDate(getTrialReminderDate(expiresAt))}.`
    : renewalText;
}

export function SubscriptionCard() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const entitlement = useSelector(selectEntitlement);
  const now = useSelector(selectNow);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const status = getSubscriptionStatus(entitlement, now);

  function openManagement() {
    setIsConfirmingCancel(false);
    dispatch(openSubscriptionManagement(entitlement.productId)).catch(showErrorToast);
  }

  const subscribeAction = { label: 'See plans', onPress: () => navigation.navigate('Paywall') };
  const cancelAction = { label: 'Cancel subscription', onPress: () => setIsConfirmingCancel(true) };
  const actions = {
    none: subscribeAction,
    trial: cancelAction,
    active: cancelAction,
    unconfirmed: cancelAction,
    cancelled: { label: 'Manage subscription', onPress: openManagement },
    expired: subscribeAction,
  };

  return (
    <Card>
      <CardHeader
        title={entitlement ? PRODUCTS[entitlement.productId].planName : 'No subscription'}
      >
        {entitlement && <Pill {...PILLS[status]} />}
      </CardHeader>
      <Text color="textSecondary">{describeSubscription({ status, entitlement, now })}</Text>
      <Button variant="secondary" {...actions[status]} />
      {isConfirmingCancel && (
        <Dialog
          title="Cancel your subscription?"
          message="Confirm opens your store’s subscription page, where the cancellation is made. You keep everything until the end of this period."
          dismissLabel="Keep subscription"
          onDismiss={() => setIsConfirmingCancel(false)}
        >
          <Button label="Confirm" onPress={openManagement} />
        </Dialog>
      )}
    </Card>
  );
}

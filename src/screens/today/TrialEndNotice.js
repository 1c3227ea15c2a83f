import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Notice } from 'components/Notice';
import { PRODUCTS } from 'content/products';
import { isTrialEnding } from 'domain/subscription';
import { selectNow } from 'store/app/slice';
import { selectEntitlement } from 'store/billing/slice';
import { getLocalDate } from 'utils/dates';
import { formatDate } from 'utils/format';

/** Keeps the promise of a trial reminder when notifications are denied. */
export function TrialEndNotice() {
  const navigation = useNavigation();
  const entitlement = useSelector(selectEntitlement);
  const isVisible = useSelector((state) => isTrialEnding(entitlement, selectNow(state)));
  if (!isVisible) return null;

  return (
    <Notice
      tone="notice"
      icon="notifications-outline"
      title={`Your free month ends on ${formatDate(getLocalDate(entitlement.expiresAt))}.`}
      message={`After that it’s ${entitlement.localizedPrice} ${PRODUCTS[entitlement.productId].period}.`}
      actionLabel="Manage subscription"
      onAction={() => navigation.navigate('Account')}
    />
  );
}

import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { CardHeader } from 'components/CardHeader';
import { Icon } from 'components/Icon';
import { Skeleton } from 'components/Skeleton';
import { Text } from 'components/Text';

const PRODUCT_CARD_HEIGHT = 72;

const FAILURES = {
  network: {
    icon: 'cloud-offline-outline',
    title: 'You’re offline',
    message: 'Connect to see prices and subscribe. Everything you’ve done is saved.',
  },
  timeout: {
    icon: 'hourglass-outline',
    title: 'The store is slow to answer',
    message: 'We couldn’t get the prices in time. Everything you’ve done is saved.',
  },
  store_unavailable: {
    icon: 'storefront-outline',
    title: 'The store isn’t available',
    message:
      'Subscriptions can’t be started just now. You haven’t been charged, and everything you’ve done is saved.',
  },
};

/** Shown instead of the products while they load, or after `error`. */
export function ProductsPlaceholder({ error, onRetry }) {
  if (!error) {
    return (
      <>
        <Skeleton height={PRODUCT_CARD_HEIGHT} label="Loading prices" />
        <Skeleton height={PRODUCT_CARD_HEIGHT} label="Loading dates" />
      </>
    );
  }

  const { icon, title, message } = FAILURES[error.code] ?? FAILURES.store_unavailable;
  return (
    <Card>
      <CardHeader title={title}>
        <Icon name={icon} color="textSecondary" />
      </CardHeader>
      <Text color="textSecondary">{message}</Text>
      <Button variant="secondary" label="Retry" onPress={onRetry} />
    </Card>
  );
}

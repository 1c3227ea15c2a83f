import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { GradientCard } from 'components/GradientCard';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { ScreenTitle } from 'components/ScreenTitle';
import { Text } from 'components/Text';
import { PRODUCTS } from 'content/products';
import { useAsyncAction } from 'hooks/useAsyncAction';
import { LegalLinks } from 'screens/legal/LegalLinks';
import { selectUser } from 'store/account/slice';
import { purchaseProduct } from 'store/billing/thunks';
import { getLocalDate } from 'utils/dates';
import { describeError } from 'utils/errors';
import { formatDate } from 'utils/format';
import { BillingTimeline } from './BillingTimeline';
import { ProductsPlaceholder } from './ProductsPlaceholder';
import { useProducts } from './useProducts';

function PurchaseSummary({ product }) {
  const { planName, period } = PRODUCTS[product.id];
  const firstPayment = product.trialEndsAt
    ? `Nothing to pay today. Your first payment is on ${formatDate(getLocalDate(product.trialEndsAt), 'withYear')}.`
    : 'Your first payment is today.';

  return (
    <>
      <GradientCard>
        <Text variant="secondaryStrong" color="onGradient">
          {planName}
        </Text>
        <Text variant="title" color="onGradient">{`${product.localizedPrice} ${period}`}</Text>
        <Text color="onGradient">{firstPayment}</Text>
      </GradientCard>
      <Card>
        <BillingTimeline product={product} />
        <Text variant="secondary" color="textSecondary">
          It renews automatically. To stop it, cancel from Account at least a day before a payment.
        </Text>
      </Card>
    </>
  );
}

function PurchaseNotice({ isPending, error }) {
  if (isPending)
    return (
      <Notice icon="hourglass-outline" message="Waiting for the store. This can take a moment." />
    );
  if (error?.code === 'purchase_cancelled')
    return <Notice message="Purchase cancelled. You haven’t been charged." />;
  return error && <Notice tone="danger" message={describeError(error)} />;
}

export function ConfirmPurchaseScreen({ route }) {
  const { productId } = route.params;
  const dispatch = useDispatch();
  const { email } = useSelector(selectUser);
  const { products, error, reloadProducts } = useProducts();
  const product = products?.find(({ id }) => id === productId);
  const purchase = useAsyncAction(() => dispatch(purchaseProduct(productId)));

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        product && (
          <>
            <PurchaseNotice isPending={purchase.isPending} error={purchase.error} />
            <Button
              label={product.trialEndsAt ? 'Confirm and start free month' : 'Confirm and pay'}
              isLoading={purchase.isPending}
              onPress={purchase.run}
            />
          </>
        )
      }
    >
      <ScreenTitle title="Check and confirm" subtitle={`Signed in as ${email}`} />
      {product ? (
        <PurchaseSummary product={product} />
      ) : (
        <ProductsPlaceholder error={error} onRetry={reloadProducts} />
      )}
      <LegalLinks />
    </Screen>
  );
}

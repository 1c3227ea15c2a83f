import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { Notice } from 'components/Notice';
import { RadioGroup } from 'components/OptionGroups';
import { Screen } from 'components/Screen';
import { Text } from 'components/Text';
import { DEFAULT_PRODUCT_ID, PRODUCTS } from 'content/products';
import { useLayout } from 'hooks/useLayout';
import { LegalLinks } from 'screens/legal/LegalLinks';
import { selectIsEntitled, selectLockReason } from 'store/access';
import { selectIsSignedIn } from 'store/account/slice';
import { Benefits } from './Benefits';
import { BillingTimeline } from './BillingTimeline';
import { PaywallHero } from './PaywallHero';
import { ProductsPlaceholder } from './ProductsPlaceholder';
import { RestoreButton } from './RestoreButton';
import { useProducts } from './useProducts';

function createProductOption({ id, localizedPrice }) {
  const { title, description } = PRODUCTS[id];
  return { value: id, title, description, detail: localizedPrice };
}

function SubscribePaywall({ isAfterFreeSession }) {
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const { products, error, reloadProducts } = useProducts();
  const [productId, setProductId] = useState(DEFAULT_PRODUCT_ID);
  const product = products?.find(({ id }) => id === productId);
  const { isNarrow, isLargeText } = useLayout();
  // Where height is short, the prices come first.
  const areBenefitsLast = isNarrow || isLargeText;

  function startCheckout() {
    const nextRoute = { name: 'ConfirmPurchase', params: { productId } };
    if (isSignedIn) navigation.navigate(nextRoute.name, nextRoute.params);
    else navigation.navigate('SignUp', { nextRoute });
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label={product?.trialEndsAt ? 'Subscribe, first month free' : 'Subscribe'}
            disabled={!product}
            onPress={startCheckout}
          />
          <View>
            <Text variant="secondary" color="textSecondary" isCentered>
              Renews until you cancel, in two taps.
            </Text>
            <LegalLinks>
              <RestoreButton />
            </LegalLinks>
          </View>
        </>
      }
    >
      <PaywallHero isAfterFreeSession={isAfterFreeSession} />
      {!areBenefitsLast && <Benefits />}
      {product ? (
        <>
          <RadioGroup
            label="Plan"
            options={products.map(createProductOption)}
            value={productId}
            onChange={setProductId}
          />
          <BillingTimeline product={product} />
        </>
      ) : (
        <ProductsPlaceholder error={error} onRetry={reloadProducts} />
      )}
      {areBenefitsLast && <Benefits />}
    </Screen>
  );
}

function SignInPaywall() {
  const navigation = useNavigation();
  const isEntitled = useSelector(selectIsEntitled);

  return (
    <Screen
      footer={
        <>
          <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
          <LegalLinks />
        </>
      }
    >
      <PaywallHero />
      {isEntitled && (
        <Notice
          tone="success"
          message="Your subscription is active, so there’s nothing more to pay."
        />
      )}
      <Card>
        <Benefits />
      </Card>
    </Screen>
  );
}

export function PaywallScreen({ route }) {
  const lockReason = useSelector(selectLockReason);
  if (lockReason === 'signedOut') return <SignInPaywall />;
  return <SubscribePaywall isAfterFreeSession={route.params?.isAfterFreeSession} />;
}

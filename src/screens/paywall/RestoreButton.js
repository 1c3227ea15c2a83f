import { useDispatch } from 'react-redux';
import { Button } from 'components/Button';
import { showErrorToast, showToast } from 'components/Toast';
import { useAsyncAction } from 'hooks/useAsyncAction';
import { restorePurchases } from 'store/billing/thunks';

function showResult(isRestored) {
  showToast(
    isRestored ? 'Subscription restored.' : 'This store account has no active subscription.',
  );
}

export function RestoreButton() {
  const dispatch = useDispatch();
  const restore = useAsyncAction(() =>
    dispatch(restorePurchases()).then(showResult, showErrorToast),
  );

  return (
    <Button variant="text" label="Restore" isLoading={restore.isPending} onPress={restore.run} />
  );
}

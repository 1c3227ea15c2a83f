import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from 'context/ServicesContext';
import { selectCurrentDate, selectIsOnline } from 'store/app/slice';
import { runWithTimeout } from 'utils/async';

const LOADING = { products: null, error: null };

/** Loads the store's products; again on reconnect, and at midnight, when the trial dates move. */
export function useProducts() {
  const { billing } = useServices();
  const currentDate = useSelector(selectCurrentDate);
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState(LOADING);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    runWithTimeout(() => billing.getProducts()).then(
      (products) => isCurrent && setResult({ products, error: null }),
      (error) => isCurrent && setResult({ products: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, currentDate, isOnline, retryCount]);

  function reloadProducts() {
    setResult(LOADING);
    setRetryCount(retryCount + 1);
  }

  return { ...result, reloadProducts };
}

/** The wording for each store product, by product ID. Prices come from the store. */
export const PRODUCTS = {
  monthly: {
    title: 'Monthly',
    planName: 'Monthly plan',
    description: 'Billed each month',
    period: 'every month',
  },
  six_month: {
    title: 'Six months',
    planName: 'Six-month plan',
    description: 'Six for the price of five',
    period: 'every six months',
  },
};

export const DEFAULT_PRODUCT_ID = 'monthly';

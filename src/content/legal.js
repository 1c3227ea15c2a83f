export const SHORT_DISCLAIMER =
  'A wellness programme: not diagnosis, treatment or medical advice. Release sessions are not therapy.';

export const DISCLAIMER = {
  title: 'Wellness disclaimer',
  summary: SHORT_DISCLAIMER,
  sections: [
    {
      heading: 'What Midstride is',
      text: 'Midstride offers general guidance on movement and eating. It is not a medical device, and it does not diagnose, treat, cure or prevent any condition. Its content has not been reviewed by a clinician.',
    },
    {
      heading: 'When to ask first',
      text: 'Talk to your doctor before you start if you have a heart condition, osteoporosis, diabetes or an eating disorder, if you are pregnant or breastfeeding, or if you have had a recent injury or operation.',
    },
    {
      heading: 'When to stop',
      text: 'Stop if you feel sharp pain, dizziness, numbness or unusual breathlessness. If you have chest pain or feel faint, call the emergency services.',
    },
    {
      heading: 'Food figures are estimates',
      text: 'Calories, portions and photo estimates are approximate. If you have an allergy, always check the label.',
    },
  ],
};

export const TERMS = {
  title: 'Terms',
  summary:
    'One plan with everything included. It renews until you cancel, and you can cancel in two taps.',
  sections: [
    {
      heading: 'Who Midstride is for',
      text: 'Midstride is for your own personal use as an adult. By creating an account you agree to these terms. Please keep your password to yourself.',
    },
    {
      heading: 'Your free session and free month',
      text: 'Your first release session is free, with no card or account. Your first subscription starts with one month free. We show the exact price and first payment date before you confirm, and remind you two days before it.',
    },
    {
      heading: 'Payment and renewal',
      text: 'You pay through the App Store or Google Play, monthly or every six months. The subscription renews automatically unless you cancel at least 24 hours before the renewal date. The store tells you before any price change, and handles refunds.',
    },
    {
      heading: 'Cancelling',
      text: 'Open Account, tap Cancel subscription and confirm. That opens your store’s subscription page. You keep everything until the end of the period. Deleting the app or your account does not cancel a subscription.',
    },
    {
      heading: 'Your health',
      text: `${SHORT_DISCLAIMER} Work within your own limits, and ask your doctor if you are unsure whether it suits you.`,
    },
    {
      heading: 'Your records and our content',
      text: 'What you log belongs to you, and you can export or delete it at any time. The exercises, meals and illustrations belong to Midstride and may not be resold.',
    },
    {
      heading: 'Your rights',
      text: 'We work to keep Midstride available and accurate, but can’t promise that it will never be interrupted. Nothing in these terms limits your rights under consumer law.',
    },
  ],
};

export const PRIVACY = {
  title: 'Privacy',
  summary:
    'Your health data is used only to run your programme. It is never sold, and never used for advertising.',
  sections: [
    {
      heading: 'Before you have an account',
      text: 'Your answers and your free session stay on this phone.',
    },
    {
      heading: 'What your account holds',
      text: 'Your email address, a scrambled form of your password, your answers and plan, and what you log: sessions, check-ins, meals, water, fasts, weight and steps. We keep them so that you can restore them on a new phone.',
    },
    {
      heading: 'Apple Health and Health Connect',
      text: 'With your permission we read steps and weight, and keep them with your other records. We never write to your health store. You can withdraw permission in your phone’s settings.',
    },
    {
      heading: 'Meal photos',
      text: 'We remove the location from a photo before it leaves your phone. It is estimated on servers that we run, and is not passed to another company’s AI service. Photos that you don’t keep with a meal are deleted after 7 days.',
    },
    {
      heading: 'Error reports',
      text: 'If the app goes wrong, a report goes to Sentry, our error reporting service. It holds the error, your phone’s type and the screens you opened. It holds no health values, photos or email address.',
    },
    {
      heading: 'Payments',
      text: 'The App Store or Google Play takes your payment. We never see your card.',
    },
    {
      heading: 'Export and deletion',
      text: 'In Account you can export your records, or delete your account, with or without a subscription. Deleting erases your records and photos from our servers and from this phone.',
    },
  ],
};

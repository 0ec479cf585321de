export const paywall = {
  title: 'Trunkline Config',
  headline: 'Change switches, with a way back',
  viewingIsFree: 'Viewing stays free. One subscription unlocks every configuration workflow.',
  benefits: {
    workflows: { title: 'Forms for everyday changes', detail: 'VLANs, ports, ACLs, vPC and more' },
    preview: { title: 'See the impact first', detail: 'Each command and what it affects' },
    rollback: {
      title: 'Roll back a mistake',
      detail: 'A checkpoint before every change',
    },
  },
  annualPlan: 'Annual plan',
  pricePerYear: '{{price}} a year',
  renewalTerms:
    'Charged to your store account. Renews each year at {{price}} unless you cancel in the store at least 24 hours before the year ends.',
  subscribe: 'Subscribe',
  restore: 'Restore',
  continueReadOnly: 'Continue read-only',
  unavailable: 'Subscriptions are not available on this device',
  unavailableDetail: 'Every view, Diagnostics and Find still work here, free of charge.',
  notices: {
    cancelled: 'Purchase cancelled. You were not charged.',
    pending: 'The purchase is waiting for approval. Changes unlock as soon as it is approved.',
    slow: 'The store is taking a while. You can close this screen; it will carry on.',
    refused: 'The store refused the purchase. Check your payment method and try again.',
    unreachable: 'The store could not be reached. It needs internet access.',
    nothingToRestore: 'No active subscription was found for this store account.',
  },
} as const;

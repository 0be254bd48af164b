export const premium = {
  title: 'Premium',
  free: {
    title: 'Your whole story on court',
    message:
      'The free plan analyses your last 10 games. Premium analyses every game you’ve played.',
    summary: 'Analyse every game',
  },
  active: {
    title: 'You have Premium',
    message: 'Active until {{date}}. Thank you for supporting Shuttleboard.',
    summary: 'Active until {{date}}',
  },
  expired: {
    title: 'Your Premium has ended',
    message: 'It ended on {{date}}. Every game is still saved, and comes back when you renew.',
    summary: 'Ended on {{date}}',
  },
  benefitsTitle: 'What Premium includes',
  benefits: {
    history: { title: 'Every game', description: 'Scores and partners, back to your first night' },
    trends: { title: 'Long-term trends', description: 'Your win rate and rating across seasons' },
    records: {
      title: 'Full head-to-heads',
      description: 'Your record with and against everyone',
    },
  },
  alwaysFree: 'Groups, sessions, the live board and rankings are always free.',
  storeNote: 'Your app store shows the price before you pay, and handles renewal and cancelling.',
  purchase: 'Get Premium',
  renew: 'Renew Premium',
  openAnalysis: 'See my analysis',
  restore: 'Restore purchases',
  offline: 'Connect to the internet to buy Premium.',
  purchased: 'Welcome to Premium',
  restored: 'Premium is active on this account',
  nothingToRestore: 'No active subscription was found for this account.',
  outcomes: {
    pending: 'Your purchase is waiting for approval. Premium starts once the store confirms it.',
    cancelled: 'Purchase cancelled. You haven’t been charged.',
    failed: 'The store couldn’t complete the purchase. Check your payment method and try again.',
    unavailable: 'Purchases aren’t available in this version yet.',
    unconfirmed:
      'Your purchase is safe, but we couldn’t confirm it yet. Premium starts when you reconnect, or tap Restore purchases.',
  },
} as const;

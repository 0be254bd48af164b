export const inbox = {
  title: 'Inbox',
  newCount: '{{count}} new',
  unread: 'Unread',
  types: {
    published: 'New session',
    changed: 'Session changed',
    cancelled: 'Session cancelled',
  },
  empty: {
    title: 'Nothing announced yet',
    message: 'When a leader plans, changes or cancels a session, you’ll hear about it here.',
    action: 'Go to my groups',
  },
} as const;

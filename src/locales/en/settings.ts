export const settings = {
  eyebrow: 'Your account',
  profile: {
    edit: 'Edit profile',
    rating: 'Rating {{rating}}',
    introduction: 'Changes show on your name tag straight away, on live boards too.',
    saved: 'Profile saved',
  },
  notifications: {
    title: 'Notifications',
    sessions: 'Session news',
    sessionsHint: 'New, changed or cancelled',
    turns: 'Your turn',
    turnsHint: 'When it’s time to go to a court',
    denied: 'Notifications are off for Shuttleboard. Announcements appear only in your inbox.',
    allow: 'Allow notifications',
    openSettings: 'Open phone settings',
  },
  help: 'Help and privacy',
  unsentMessages: '{{count}} unsent',
  version: 'Shuttleboard {{version}}',
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'You can sign back in with a code sent to your email.',
    unsentTitle: 'Sign out and lose what’s unsent?',
    unsentScores_one: '{{count}} score change hasn’t been sent.',
    unsentScores_other: '{{count}} score changes haven’t been sent.',
    unsentMessages_one: '{{count}} message hasn’t been sent.',
    unsentMessages_other: '{{count}} messages haven’t been sent.',
    unsentWarning: 'Signing out erases everything unsent from this phone.',
    unsentConfirm: 'Sign out anyway',
  },
  data: {
    title: 'Your data',
    introduction:
      'Shuttleboard keeps only what it needs to run your club nights. There are no ads and no trackers.',
    kept: 'What we keep',
    items: {
      email: {
        title: 'Your email',
        description: 'For sign-in codes and answering your messages. Other players never see it.',
      },
      profile: {
        title: 'Name, gender and grade',
        description: 'Shown to your groups, and used to make even games.',
      },
      games: {
        title: 'Groups, sign-ups and games',
        description: 'They make up the board, the rankings, your rating and your analysis.',
      },
      messages: {
        title: 'Messages and preferences',
        description: 'What you send through Contact us, your inbox and your notification choices.',
      },
      premium: {
        title: 'Your subscription',
        description: 'Its store reference and end date. We never see your payment details.',
      },
      device: {
        title: 'On this phone',
        description:
          'Your sign-in, a copy of recent screens for when you’re offline, and anything unsent. Signing out clears them.',
      },
    },
  },
  deletion: {
    title: 'Delete account',
    warning: 'This is permanent. It can’t be undone.',
    effectsTitle: 'What happens',
    effects: {
      erased: {
        title: 'Your details are erased',
        description: 'Your name, email, gender, grade and messages. You leave all your groups.',
      },
      games: {
        title: 'Your games stay, without your name',
        description: 'They show “Former member”, so nobody else’s record changes.',
      },
      devices: {
        title: 'You’re signed out everywhere',
        description: 'Anything unsent on this phone is erased too.',
      },
      premium: {
        title: 'Premium ends',
        description: 'Cancel the subscription in your app store too, or it will keep renewing.',
      },
    },
    ownedGroups: 'Groups you own',
    successor: '{{name}} becomes the owner',
    noSuccessor: 'Will be deleted, as it has no other members',
    confirmationWord: 'DELETE',
    confirmationLabel: 'Type {{word}} to confirm',
    submit: 'Delete my account',
    done: 'Your account has been deleted.',
  },
} as const;

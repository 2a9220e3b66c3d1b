export const messages = {
  title: 'Messages',
  staffHours: 'Staff reply {{opens}}–{{closes}} JST. Write any time.',
  tripTo: '{{place}} trip',
  today: 'Today',
  you: 'You',
  cancelled: 'Cancelled',
  unread: 'Unread',
  unreadCount: '{{unread}} unread',
  unsent_one: '1 message has not been sent. Signing out deletes it.',
  unsent_other:
    '{{count}} messages have not been sent. Signing out deletes them.',
  preview: '{{label}}: {{text}}',
  states: { pending: 'Pending', failed: 'Failed', sent: 'Sent', read: 'Read' },
  list: {
    signIn: 'Sign in to message us',
    start: 'Ask us anything about this trip',
    empty: 'No messages yet',
    emptyHint: 'Each trip you book gets its own conversation with our staff.',
    findTrip: 'Find a trip',
    agent: 'Members’ messages are in the inbox',
    agentHint: 'This list is for your own trips.',
    openInbox: 'Open the inbox',
  },
  thread: {
    field: 'Message',
    placeholder: 'Write a message',
    send: 'Send',
    openTrip: 'Open trip',
    empty: 'No messages yet',
    emptyHint:
      'Ask about trains, rooms, meals or a change of plan. We have your booking in front of us.',
    offline: 'You’re offline. Messages will go when you reconnect.',
    writeNow: 'You can still write',
    historyLater: 'Earlier messages will appear when you’re back online.',
    signInToSend: 'Sign in again and your pending messages will be sent.',
    notStored:
      'This couldn’t be saved on the device. Free some space and send it again.',
    discard: 'Delete this unsent message?',
  },
  permission: {
    offer:
      'Hear about replies and itinerary changes, and get a reminder before you leave.',
    turnOn: 'Turn on notifications',
    openSettings: 'Open settings',
    refused:
      'Notifications are off. To be alerted, turn them on in this device’s settings.',
  },
  notices: {
    title: 'Notices',
    markAllRead: 'Mark all read',
    empty: 'No notices yet',
    emptyHint:
      'Confirmations, replies, itinerary changes and reminders will appear here.',
  },
  inbox: {
    title: 'Inbox',
    search: 'Booking number, name or e-mail',
    empty: 'No conversations yet',
    emptyHint: 'Members’ messages appear here as they arrive.',
    agency: 'Agency',
    waiting: 'Unanswered since {{time}}',
    close: 'No reply needed',
    openBooking: 'Open booking',
    startHint:
      'The member is notified of what you write here, and gets it by e-mail if it stays unread for five minutes.',
  },
  errors: {
    earlier_notice_sent:
      'Your earlier try was sent, without these changes. Check Sent notices, and send again only if they need this one too.',
    audience_changed:
      'The number of members has just changed. Review it and send again.',
    thread_moved: 'Another message has just arrived. Read it first.',
  },
  problems: {
    booking_number: 'Enter the 8-character booking number.',
    no_recipient: 'Nobody matches this. Check it and try again.',
    one_audience: 'Choose one audience.',
  },
};

export const inbox = {
  title: 'Inbox',
  bell: 'Notifications and news',
  bellUnread: 'Notifications and news, some unread',
  views: { notifications: 'Notifications', news: 'News' },
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  allRead: 'All marked as read',
  open: 'Open',
  empty: {
    title: 'No notifications yet',
    hint: 'Word of requests, class changes and studio news arrives here.',
    action: 'See studio news',
  },
  channels: { classes: 'Classes and requests', news: 'Studio news' },
  permission: {
    askable: 'Allow notifications to hear about classes, requests and news in time.',
    allow: 'Allow',
    denied: 'Notifications are turned off on this phone, so you will get no reminders.',
    deniedInBrowser:
      'Notifications are turned off in this browser. You will see them only while Denge is in view.',
  },
  reminder: {
    classSoon: { title: '{{title}} is coming up', body: '{{starts}} · {{instructor}}' },
    freeCancelEnds: {
      title: 'Still coming to {{title}}?',
      body: '{{starts}}. If you cannot make it, cancel by {{deadline}} to keep your session.',
    },
    studioTime: '{{when}} (studio time)',
  },
  message: {
    open: 'Send a notification',
    about: 'It goes to the inbox of {{name}}, who cannot reply to it.',
    title: 'Title',
    body: 'Message',
    send: 'Send',
    sent: 'Notification sent',
  },
};

export const inbox = {
  title: 'Notifications',
  bell: 'Notifications, {{number}} unread',
  unread: 'New',
  search: 'Search notifications',
  markAllRead: 'Mark all as read',
  empty: 'No notifications yet',
  emptyHelp: 'Decisions on your requests and other news for you appear here.',
};

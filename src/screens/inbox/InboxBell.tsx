export const InboxBell = () => null;

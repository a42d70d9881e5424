import { sendUsage } from '@/services/stock';
import { queuedKind } from './kind';

export const stockKinds = {
  usage: queuedKind({ role: 'action', send: sendUsage }),
};

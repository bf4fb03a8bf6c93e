import { queryKeys } from '../../../api/queryKeys';

export const supportKeys = {
  messages: [...queryKeys.support, 'messages'],
  unreadCount: [...queryKeys.support, 'unreadCount'],
  outbox: [...queryKeys.support, 'outbox'],
};

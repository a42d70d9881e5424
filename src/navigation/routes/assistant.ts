import { AssistantScreen } from '@/screens/assistant/AssistantScreen';
import type { RouteTable } from './route';

export const assistantRoutes = {
  assistant: {
    path: 'assistant',
    title: 'assistant.title',
    screen: AssistantScreen,
    needs: ['assistant'],
    module: { icon: 'chatbubble-ellipses', group: 'main', tabFor: ['worker'] },
  },
} satisfies RouteTable;

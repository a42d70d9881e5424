import { HomeScreen } from '@/screens/home/HomeScreen';
import { LiveMapScreen } from '@/screens/map/LiveMapScreen';
import { OutboxScreen } from '@/screens/outbox/OutboxScreen';
import { CheckUpScreen } from '@/screens/tracking/CheckUpScreen';
import { ROLES } from '@domain/permissions';
import type { RouteTable } from './route';

export const clockRoutes = {
  home: {
    path: '',
    title: 'app.home',
    screen: HomeScreen,
    module: { icon: 'home', group: 'main', tabFor: ROLES },
  },
  map: {
    path: 'map',
    title: 'map.tab',
    screen: LiveMapScreen,
    needs: ['map'],
    module: { icon: 'map', group: 'main', tabFor: ['admin', 'manager'] },
  },
  tracking: { path: 'tracking', title: 'tracking.checkUp.title', screen: CheckUpScreen },
  outbox: { path: 'unsent', title: 'outbox.title', screen: OutboxScreen },
} satisfies RouteTable;

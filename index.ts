import { registerRootComponent } from 'expo';
import { App } from '@/navigation/App';
import { installTracking } from '@/tracking/install';

// Before anything else: when the system wakes the app for a fix, no screen is ever mounted.
installTracking();
registerRootComponent(App);

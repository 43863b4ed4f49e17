import { registerRootComponent } from 'expo';
import App from './App';
import { watchConnectivity } from './src/services/connectivity';
import { startCrashReports } from './src/services/crashReports';

startCrashReports();
watchConnectivity();
registerRootComponent(App);

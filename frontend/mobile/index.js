import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { schedulePeriodicRefresh } from '@/background/periodicRefresh';
import App from './App';
import app from './app.json';

AppRegistry.registerComponent(app.name, () => App);
schedulePeriodicRefresh();

import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { schedulePeriodicRefresh } from '@/background/periodicRefresh';
import { keepGlancePublished } from '@/background/publishing';
import { answerWidgets } from '@/background/widgets';
import App from './App';
import app from './app.json';

AppRegistry.registerComponent(app.name, () => App);
schedulePeriodicRefresh();
answerWidgets();
keepGlancePublished();

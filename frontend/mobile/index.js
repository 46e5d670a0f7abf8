import 'react-native-get-random-values';
// Metro loads a module at its first use, and this one's handler is needed with no screen open.
import '@/device/notifications';
import { AppRegistry } from 'react-native';
import { schedulePeriodicRefresh } from '@/background/periodicRefresh';
import { keepGlancePublished } from '@/background/publishing';
import { answerWidgets } from '@/background/widgets';
import { listenForEarlyLink } from '@/navigation/openingLink';
import { startLog } from '@/services/log/logService';
import App from './App';
import app from './app.json';

startLog();
listenForEarlyLink();
AppRegistry.registerComponent(app.name, () => App);
schedulePeriodicRefresh();
answerWidgets();
keepGlancePublished();

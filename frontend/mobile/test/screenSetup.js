import { NativeModules } from 'react-native';
import { sqliteModule } from './sqliteModule';

NativeModules.SQLite = sqliteModule;

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: require('./appState').AppState,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

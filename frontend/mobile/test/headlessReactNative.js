import { sqliteModule } from './sqliteModule';

export { AppState } from './appState';
export const NativeModules = { SQLite: sqliteModule };
export const Platform = {
  OS: 'ios',
  select: choices => choices[Platform.OS] ?? choices.native ?? choices.default,
};

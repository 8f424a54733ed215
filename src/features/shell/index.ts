export { AppShell } from './app-shell';
export { laterScreen, LookAhead } from './later/later-screen';

export { AppShell } from './app-shell';
export { laterScreen } from './later/later-screen';

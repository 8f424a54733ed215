// Sets up import(), with which the launch fetches its language.
import 'expo';
// Early, so that the database opens on its own thread while the router sets up.
import './features/shell/launch-on-load';
import './platform/held-history';
import 'expo-router/entry';

// First, so that the database opens on its own thread while the router sets up.
import './features/shell/use-startup';
import 'expo-router/entry';

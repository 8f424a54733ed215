// A module of its own, since only an import can run ahead of the router's.
import { launch } from './launch';

void launch();

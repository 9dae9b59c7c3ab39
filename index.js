import { registerRootComponent } from 'expo';
import App from './App.js';
import { databaseFiles } from './src/device/databaseFiles.js';
import { openStore } from './src/storage/openStore.js';

// Before the first render, so that SQLite starts while React does.
const opening = openStore(databaseFiles);

registerRootComponent(() => <App opening={opening} />);

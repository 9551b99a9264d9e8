import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { storage } from './src/services/storage';
import { openStore } from './src/store/store';

// Storage reads while the interface loads.
openStore(storage);

AppRegistry.registerComponent(name, () => require('./App').App);

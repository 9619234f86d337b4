import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {listenInBackground, startApp} from './src/App';

AppRegistry.registerComponent(name, startApp);
listenInBackground();

import './forgetEarlierRun';
import {AppRegistry} from 'react-native';
import {enableScreens} from 'react-native-screens';
import {App} from '../../src/App';

// As on a phone, a tab that is not in front is out of reach.
enableScreens();

AppRegistry.registerComponent('App', () => App);
AppRegistry.runApplication('App', {rootTag: document.getElementById('root')});

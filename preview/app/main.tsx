import './forgetEarlierRun';
import {AppRegistry} from 'react-native';
import {enableScreens} from 'react-native-screens';
import {App} from '../../src/App';

// As on a phone, a tab that is not in front is out of reach.
enableScreens();

// A click leaves an unseen caret, as no tap on a phone does. In a covered screen, Chromium hunts for it at every layout.
addEventListener(
  'click',
  () => {
    const selection = getSelection();
    if (
      selection?.isCollapsed &&
      !document.querySelector('input:focus, textarea:focus')
    ) {
      selection.removeAllRanges();
    }
  },
  {capture: true},
);

AppRegistry.registerComponent('App', () => App);
AppRegistry.runApplication('App', {rootTag: document.getElementById('root')});

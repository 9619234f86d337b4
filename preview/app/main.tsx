import './forgetEarlierRun';
import {AppRegistry} from 'react-native';
import {enableScreens} from 'react-native-screens';
import {startApp} from '../../src/App';

// As on a phone, a tab that is not in front is out of reach.
enableScreens();

// A click leaves an unseen caret, as no tap on a phone does. In a covered screen, Chromium hunts for it at every layout.
function dropStrayCaret() {
  const selection = getSelection();
  const isTyping = document.querySelector('input:focus, textarea:focus');
  if (selection?.isCollapsed && !isTyping) {
    selection.removeAllRanges();
  }
}
addEventListener('click', () => setTimeout(dropStrayCaret, 100), true);

AppRegistry.registerComponent('App', startApp);
AppRegistry.runApplication('App', {rootTag: document.getElementById('root')});

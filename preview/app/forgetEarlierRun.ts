import {clear, createStore} from 'idb-keyval';
import {isStorageStale, RUN, STORED_RUN} from '../demoRun';

// The ERP forgets everything when it stops, so the app starts again as a fresh install.
if (isStorageStale()) {
  localStorage.clear();
  sessionStorage.clear();
  void clear(createStore('companion-files', 'files'));
}
localStorage.setItem(STORED_RUN, RUN);

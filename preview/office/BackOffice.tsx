import {useState} from 'react';
import {STORED_RUN} from '../demoRun';
import {Documents} from './Documents';
import {Requests} from './Requests';
import {Trouble} from './Trouble';
import {office, useOffice} from './useOffice';

export function BackOffice() {
  const {state, notice, act} = useOffice();
  const [install, setInstall] = useState(0);

  const reset = async () => {
    await office.reset();
    // The app drops what it has stored when that belongs to another run.
    localStorage.setItem(STORED_RUN, 'before the reset');
    setInstall(count => count + 1);
    return 'The ERP and the app are back at the start.';
  };

  return (
    <main>
      <div className="phone">
        <iframe
          key={install}
          title="The app"
          src="/app/"
          width={390}
          height={844}
        />
      </div>
      <div className="office">
        <header>
          <div>
            <h1>Back office</h1>
            <p>You are the company’s ERP. What you do here reaches the app.</p>
          </div>
          <a className="button" href="/app/">
            Open the app alone
          </a>
          <button onClick={() => act(reset)}>Reset</button>
        </header>
        <ol className="steps">
          <li>
            In the app, type the company code <kbd>DEMO</kbd>
          </li>
          <li>
            Sign in as the <b>Approver</b> or the <b>Employee</b>
          </li>
          <li>Decide a document, or ask for leave</li>
        </ol>
        {state && (
          <>
            <Trouble state={state} act={act} />
            <Documents state={state} act={act} />
            <Requests state={state} act={act} />
          </>
        )}
        <p role="status">{notice}</p>
      </div>
    </main>
  );
}

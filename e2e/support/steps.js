// Each step takes a page, which it sends to the app if it is still blank, or the app's frame.

async function connect(app, code = 'DEMO') {
  if (app.url?.() === 'about:blank') {
    await app.goto('/app/');
  }
  await app.getByLabel('Company code or server address').fill(code);
  await app.getByRole('button', {name: 'Continue'}).click();
}

/** From the Sign In screen. The account is "Approver", "Employee" or "Inactive account". */
async function chooseAccount(app, account) {
  await app.getByRole('button', {name: 'Sign in', exact: true}).click();
  await app
    .frameLocator('iframe[title="Sign in"]')
    .getByRole('button', {name: account, exact: true})
    .click();
}

/** From a fresh install to Home. */
async function signIn(app, account = 'Approver') {
  await connect(app);
  await chooseAccount(app, account);
  await app.getByRole('tab', {name: /^Requests/}).waitFor();
}

/** The back office's offline switch, for a page that shows the app alone. It outlasts a reload. */
async function setOffline(page, office, offline) {
  await office.setOffline({offline});
  await page.evaluate(
    flag => {
      localStorage.setItem('companion-preview-offline', flag);
      window.dispatchEvent(new StorageEvent('storage'));
    },
    offline ? '1' : '',
  );
}

module.exports = {chooseAccount, connect, setOffline, signIn};

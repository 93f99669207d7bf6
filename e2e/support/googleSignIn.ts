/** Presses `controlName`, and answers the Google stand-in's prompt with `login`. */
export async function chooseGoogleAccount(app, controlName, login) {
  app.page.once('dialog', (dialog) => dialog.accept(login));
  await app.pressControl(controlName);
}

export async function signInByGoogle(app, login) {
  await app.openTab('Settings');
  await app.pressControl('Sign in to back up');
  await chooseGoogleAccount(app, 'Continue with Google', login);
}

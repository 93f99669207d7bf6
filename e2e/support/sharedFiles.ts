import { readFile } from 'node:fs/promises';

/** Presses a control that shares, and returns the path of the file that the browser downloads. */
export async function downloadSharedFile(app, controlName) {
  const downloadEvent = app.page.waitForEvent('download');
  await app.pressControl(controlName);
  return (await downloadEvent).path();
}

export async function readSharedText(app, controlName) {
  return readFile(await downloadSharedFile(app, controlName), 'utf8');
}

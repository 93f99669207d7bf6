/** Leaves the requests that match `urlPattern` pending. Returns the function that sends them on. */
export async function pauseRequests(page, urlPattern) {
  let resumeRequests;
  const resumed = new Promise((resolve) => (resumeRequests = resolve));
  await page.route(urlPattern, (route) => resumed.then(() => route.fallback()));
  return resumeRequests;
}

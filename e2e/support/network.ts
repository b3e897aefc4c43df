/** Answers matching requests with one of the API's typed errors. */
export function refuseRequests(page, url, status, code, details = {}) {
  return page.route(url, route =>
    route.fulfill({status, json: {code, message: code, details}}),
  );
}

/** Restarts the app with the API unreachable. The preview's own files still load. */
export async function restartOffline(page) {
  await page.route('**/api/**', route => route.abort());
  await page.routeWebSocket(/\/events$/, socket => socket.close());
  await page.reload();
}

/** Delivers the next matching request to the server, and fails it in the app. */
export function dropNextResponse(page, url) {
  return page.route(
    url,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
}

/** A phone holds the app itself, so its own files load in airplane mode. Nothing else does. */
export const restartOffline = async (page) => {
  // Chromium does not know that a page handed to it is local, and asks before it reaches our server.
  await page.context().grantPermissions(['local-network-access']);
  await page.route('**/*', async (route, request) => {
    if (!['document', 'script', 'font'].includes(request.resourceType())) return route.abort();
    return route.fulfill({ response: await route.fetch() });
  });
  await page.reload();
};

import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

/** The first request waits until Metro has built the bundle, with a cold cache in CI. */
const BUNDLE_TIMEOUT_MS = 600_000;
const PHONE_VIEWPORT = { width: 390, height: 844 };

export interface AppPage {
  page: Page;
  /** Console errors, uncaught exceptions and build failures. */
  errorMessages: string[];
  /** Requests and sockets for any host other than the dev server. They are blocked. */
  externalUrls: string[];
}

/** Opens the app in a new browser profile, whose Library has only the sample draft. */
export async function openApp(
  browser: Browser,
  serverUrl: string,
  options: BrowserContextOptions = {},
): Promise<AppPage> {
  const context = await browser.newContext({ viewport: PHONE_VIEWPORT, ...options });

  const errorMessages: string[] = [];
  context.on('console', (message) => {
    if (message.type() === 'error') errorMessages.push(message.text());
  });
  context.on('weberror', (webError) => errorMessages.push(String(webError.error())));
  context.on('response', async (response) => {
    // Metro reports a build failure only in the response body.
    if (response.status() === 500) errorMessages.push(await response.text());
  });

  const externalUrls: string[] = [];
  const isExternal = (url: URL) => url.host !== new URL(serverUrl).host;
  await context.route(isExternal, (route) => {
    externalUrls.push(route.request().url());
    return route.abort();
  });
  await context.routeWebSocket(isExternal, (socket) => {
    externalUrls.push(socket.url());
    return socket.close();
  });

  const page = await context.newPage();
  await page.goto(serverUrl, { timeout: BUNDLE_TIMEOUT_MS });
  return { page, errorMessages, externalUrls };
}

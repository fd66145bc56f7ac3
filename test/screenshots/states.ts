import type {Page} from '@playwright/test';

function matchPath(pattern: RegExp) {
  return (url: URL) => pattern.test(url.pathname);
}

/** Leaves requests for paths that match `pattern` unanswered. */
export function stallRequests(page: Page, pattern: RegExp) {
  return page.route(matchPath(pattern), () => undefined);
}

export function failRequests(page: Page, pattern: RegExp) {
  return page.route(matchPath(pattern), route => route.fulfill({status: 500}));
}

export function replaceReplies(page: Page, pattern: RegExp, json: unknown) {
  return page.route(matchPath(pattern), route => route.fulfill({json}));
}

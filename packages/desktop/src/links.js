const APP_URL = 'app://localhost/';
const LINK_PREFIX = 'tickwell://';
// WebView2, on Windows, serves the app:// scheme under the second origin.
const APP_URL_PATTERN =
  /^(blob:)?(app:\/\/localhost|http:\/\/app\.localhost)\//;
const EXTERNAL_URL_PATTERN = /^(https?:\/\/|mailto:)/i;

export const isAppUrl = url => APP_URL_PATTERN.test(url);

/** Whether the system may open `url`. Other schemes could start a program or open a local file. */
export const isExternalUrl = url =>
  !isAppUrl(url) && EXTERNAL_URL_PATTERN.test(url);

/** Returns the page of a tickwell:// link, or the start page for anything else. */
export const getPageUrl = (link = '') =>
  link.startsWith(LINK_PREFIX)
    ? APP_URL + link.slice(LINK_PREFIX.length)
    : APP_URL;

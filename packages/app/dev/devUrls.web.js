const { localStorage, location } = window;

// The localStorage keys point one browser at another set of servers.
export const devUrls = {
  apiUrl:
    localStorage.getItem('tickwell.devApiUrl') ??
    `http://${location.hostname}:8000`,
  standInUrl:
    localStorage.getItem('tickwell.devStandInUrl') ??
    `http://${location.hostname}:8100`
};

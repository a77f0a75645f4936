/** `tickwell.devApiUrl` in localStorage points one browser at another server. */
export const getDevApiUrl = () =>
  localStorage.getItem('tickwell.devApiUrl') ??
  `http://${location.hostname}:8000`;

export const csvExport = {
  decisions: 'Export decisions as CSV',
  fills: 'Export fills as CSV',
  preparing: 'Preparing the file…',
  downloaded: 'The file is in your downloads',
  failed:
    'The file could not be downloaded. Check your connection and try again.'
};

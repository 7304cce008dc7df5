export const sharing = {
  sharePicture: 'Share picture',
  sharePage: 'Share picture {{pageNumber}} of {{pageCount}}',
  shareText: 'Share text',
  copyText: 'Copy text',
  copied: 'Copied',
  page: 'Picture {{pageNumber}} of {{pageCount}}',
  previousPage: 'Previous picture',
  nextPage: 'Next picture',
};

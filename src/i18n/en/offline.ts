export const offline = {
  title: 'Offline maps',
  rowDetail: 'Download a region for where there is no signal',
  add: 'Download a region',
  empty: {
    title: 'No offline maps yet',
    message: 'Download the region before you set out. Times and directions work everywhere without one.',
  },
  style: { street: 'Street', cycleTopo: 'Cycling topo' },
  detail: { overview: 'Overview', standard: 'Paths', detailed: 'Buildings' },
  detailHelp: {
    overview: 'Towns, main roads and coastlines.',
    standard: 'Adds streets, paths and streams. Enough for most hikes.',
    detailed: 'Adds buildings and the finest detail.',
  },
  estimate: 'about %{size}',
  status: { queued: 'Queued', downloading: '%{percent}%', complete: 'Complete', failed: 'Failed' },
  waitingForConnection: 'Starts when there is a connection',
  failedAdvice: 'Check your connection and free storage, then try again.',
  progress: 'Download of %{name}',
  deleteRegion: 'Delete %{name}',
  deleteTitle: 'Delete this offline map?',
  deleteMessage: 'You will need a connection to download “%{name}” again.',
  downloadFailed: 'Could not download %{name}',
  deleteFailed: 'Could not delete %{name}',
  storageAdvice: 'Free some storage and try again.',
  editor: {
    subtitle: 'Move and zoom the map to frame it',
    name: 'Name',
    nameError: 'Enter a name of 1 to %{max} characters.',
    download: 'Download · about %{size}',
    refusal: {
      tooLarge: 'This region is too large. Zoom in, or choose less detail.',
      tooManyRegions:
        'There is no room for this beside your other offline maps. Delete one, zoom in, or choose less detail.',
    },
    noToken: 'This build has no map provider, so there is nothing to download.',
  },
};

export const locations = {
  deleted: 'Deleted “%{name}”',
  writeFailure: {
    title: 'Could not save',
    message: 'Your locations are as they were. Free some storage and try again.',
  },
};

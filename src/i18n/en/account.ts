export const account = {
  title: 'Account',
  signIn: 'Sign in',
  signInDetail: 'Keep your locations on every device and on the web.',
  noServer: {
    title: 'Sync is not available',
    message:
      'This copy of Ridgelight has no server. Export a KML file to move your locations to another device.',
  },
  email: {
    title: 'Your spots on every device',
    message:
      'Plan on a laptop and find the same locations on your phone. There is no password: we email you a code.',
    label: 'Email address',
    placeholder: 'you@example.com',
    invalid: 'Enter one email address, like you@example.com.',
    submit: 'Email me a code',
    privacy: 'Only your address and your saved locations are stored.',
  },
  code: {
    title: 'Check your email',
    message: 'We sent a six-digit code to %{email}. It works for %{minutes} minutes.',
    label: 'Six-digit code',
    resend: 'Send a new code',
    resendIn: 'Send a new code in %{seconds} s',
    resent: 'A new code is on its way',
    changeEmail: 'Use another address',
  },
  expired: {
    title: 'Sign in again to sync',
    message: 'Your locations are safe on this device. Changes will upload once you are signed in.',
  },
  signedInAs: 'Signed in as',
  webCompanion: 'Plan on the web',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your locations stay in your account. They are hidden on this device until you sign in again.',
    unsyncedMessage:
      'Some changes have not been uploaded. They are kept on this device, hidden with your other locations until you sign in again.',
    done: 'Signed out',
    failed: 'Could not sign out',
  },
  delete: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your address and your locations are erased from the server, and every device is signed out. The locations on this device stay here. This cannot be undone.',
    confirm: 'Delete for good',
    done: 'Account deleted',
    failed: 'Could not delete your account',
  },
  failure: {
    invalidCode: 'That code is wrong or has expired. Check it, or send a new one.',
    tooManyCodes: 'That is five codes within an hour. Try again later.',
    signInLocked: 'Too many wrong codes were entered for this address. Try again tomorrow.',
    rateLimited: 'Too many sign-ins came from this network. Try again later.',
    mailUnavailable: 'The email could not be sent. Check the address, or try again in a few minutes.',
    unreachable: 'The server did not answer. Check your connection and try again.',
    unexpected: 'Something went wrong, and nothing was lost. Try again.',
  },
};

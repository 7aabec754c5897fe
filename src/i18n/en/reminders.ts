export const reminders = {
  channelName: 'Reminders',
  bell: 'Remind me: %{event}, %{time}',
  activeBell: 'Reminder set: %{event}, %{time}',
  atEventTime: 'At the time',
  before: '%{lead} before',
  leadPassed: 'Already passed',
  instant: { eclipseStart: '%{name} starts', eclipse: '%{name}: maximum' },
  eclipseInstant: { start: 'Start', maximum: 'Maximum' },
  notification: { upcoming: '%{event} in %{lead}', now: '%{event} now' },
  added: 'Reminder set',
  canceled: 'Reminder cancelled',
  cancel: 'Cancel reminder: %{event}, %{lead}',
  doesNotOccur: 'Paused: this does not happen at %{place} on that day',
  triggerPassed: '%{lead}, already passed',
  failure: {
    eventPassed: 'This has already happened. Choose a later date to set a reminder.',
    leadTimePassed: 'That time has already passed. Choose a shorter lead time.',
    notSaved: 'The change was not saved. Free some storage and try again.',
  },
  status: {
    permissionDenied: {
      title: 'Notifications are off',
      message: 'Allow notifications for Ridgelight in your phone’s settings to get reminders.',
    },
    failed: {
      title: 'Reminders are not scheduled',
      message:
        'They are saved, but your phone did not accept them. Ridgelight tries again each time you open it.',
    },
  },
  limit:
    'Your phone holds the next %{count} reminders. Open Ridgelight now and then, and it adds the later ones.',
  exactAlarms:
    'Android can deliver reminders late. To get them on time, tap the gear and allow “Alarms & reminders”.',
  empty: {
    title: 'No reminders yet',
    message:
      'Tap the bell on an event, or on a rise, set or golden hour in the map’s Details. Reminders need no signal.',
    action: 'Browse the calendar',
  },
};

export const companion = {
  share: {
    action: 'Share this plan',
    message: 'The link opens this pin at this time. Anyone who has it can see both.',
    copy: 'Copy link',
    copyAppLink: 'Copy link for the phone app',
    send: 'Send to…',
    copied: 'Link copied',
    failed: 'Could not share the link',
  },
  shortcuts: {
    title: 'Keyboard shortcuts on the map',
    minute: 'One minute earlier or later',
    hour: 'One hour earlier or later',
    day: 'Previous or next day',
    week: 'Previous or next week',
    now: 'Back to now',
    shift: 'Shift',
  },
};

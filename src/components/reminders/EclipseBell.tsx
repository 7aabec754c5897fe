import type { ReactElement } from 'react';

import type { LocalEclipse } from '@/domain/eclipse/local-circumstances';
import { createEclipseStartEvent } from '@/domain/reminders/resolve-reminder';

import { ReminderBell } from './ReminderBell';

interface EclipseBellProps {
  localEclipse: LocalEclipse;
}

export const EclipseBell = ({ localEclipse }: EclipseBellProps): ReactElement => (
  <ReminderBell
    event={{ kind: 'eclipse', timeMs: localEclipse.timeMs }}
    startEvent={createEclipseStartEvent(localEclipse)}
  />
);

import { memo, type ReactElement } from 'react';

import { ListCard } from '@/components/controls/Card';
import { ListRow } from '@/components/controls/ListRow';
import type { LocalCircumstances } from '@/domain/eclipse/circumstances';
import { formatAltitude, formatCompassPoint } from '@/helpers/format-angle';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';

import { type Contact, listContacts } from './list-contacts';
import { useSunAltitudeDeg } from './use-sun-altitude';

interface ContactRowProps {
  contact: Contact;
  onSelect: (timeMs: number) => void;
}

const ContactRow = ({
  contact: { label, view, isBelowHorizon },
  onSelect,
}: ContactRowProps): ReactElement => {
  const { formatAzimuth, formatTimeWithSeconds } = useFormatter();
  const details = [
    formatAltitude(useSunAltitudeDeg(view)),
    `${formatAzimuth(view.sunAzimuthDeg)} ${formatCompassPoint(view.sunAzimuthDeg)}`,
  ];
  if (isBelowHorizon) details.push(t('eclipse.belowHorizon'));
  return (
    <ListRow
      title={label}
      detail={details.join(' · ')}
      value={formatTimeWithSeconds(view.timeMs)}
      onPress={() => onSelect(view.timeMs)}
    />
  );
};

interface ContactListProps {
  circumstances: LocalCircumstances;
  onSelect: (timeMs: number) => void;
}

const ContactListView = ({ circumstances, onSelect }: ContactListProps): ReactElement => (
  <ListCard>
    {listContacts(circumstances).map((contact) => (
      <ContactRow key={contact.label} contact={contact} onSelect={onSelect} />
    ))}
  </ListCard>
);

/** Memoized, so that it does not render while the simulator is scrubbed. */
export const ContactList = memo(ContactListView);

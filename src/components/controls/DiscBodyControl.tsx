import type { ReactElement } from 'react';

import type { DiscBody } from '@/domain/terrain/upper-limb';
import { t } from '@/i18n';

import { SegmentedControl } from './SegmentedControl';

const DISC_BODIES: DiscBody[] = ['sun', 'moon'];

interface DiscBodyControlProps {
  value: DiscBody;
  onChange: (body: DiscBody) => void;
}

export const DiscBodyControl = (props: DiscBodyControlProps): ReactElement => (
  <SegmentedControl
    {...props}
    options={DISC_BODIES.map((value) => ({ value, label: t(`astronomy.body.${value}`) }))}
  />
);

import type { ReactElement } from 'react';

import { AppText } from '@/components/controls/AppText';
import type { LocalEclipse } from '@/domain/eclipse/local-circumstances';
import { describeLocalEclipse } from '@/helpers/describe-eclipse';
import type { ColorToken } from '@/theme/palette';

const COLORS = { total: 'accent', annular: 'accent', partial: 'sun', none: 'secondary' } satisfies Record<
  string,
  ColorToken
>;

interface VisibilityBadgeProps {
  localEclipse: LocalEclipse;
}

/** What the pin will see of an eclipse, on a line of its own. */
export const VisibilityBadge = ({ localEclipse }: VisibilityBadgeProps): ReactElement => (
  <AppText
    variant="caption"
    color={COLORS[localEclipse.circumstances?.visibleType ?? 'none']}
    className="w-full"
  >
    {describeLocalEclipse(localEclipse)}
  </AppText>
);

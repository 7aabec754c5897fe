import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { showWhereToStandAt } from '@/actions/find';
import { ActionButton } from '@/components/controls/ActionButton';
import { IconButton } from '@/components/controls/IconButton';
import { ShotPreview } from '@/components/shot-preview/ShotPreview';
import type { AlignmentMatch } from '@/domain/search/alignment-match';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import type { SubjectView } from '@/hooks/use-subject-view';
import { t } from '@/i18n';

const MIN_HEIGHT = 170;
/** Above the list, as a fraction of the window's height. It leaves room for five rows on a phone. */
const STACKED_HEIGHT_FRACTION = 0.24;
/** Beside the list, the header, the query and the action take this much of the window's height. */
const RESERVED_HEIGHT = 220;

interface MatchPreviewProps {
  matches: AlignmentMatch[];
  index: number;
  subjectView: SubjectView | null;
  onSelect: (timeMs: number) => void;
}

/** The shot of one match, with arrows that step through the list. */
export const MatchPreview = ({
  matches,
  index,
  subjectView,
  onSelect,
}: MatchPreviewProps): ReactElement | null => {
  const { height } = useWindowDimensions();
  const availableHeight = useIsWideLayout() ? height - RESERVED_HEIGHT : STACKED_HEIGHT_FRACTION * height;
  const match = matches[index];
  if (!match) return null;
  const previous = matches[index - 1];
  const next = matches[index + 1];
  return (
    <>
      <View>
        <ShotPreview
          body={match.body}
          timeMs={match.timeMs}
          subjectView={subjectView}
          maxHeight={Math.max(MIN_HEIGHT, availableHeight)}
        />
        <View pointerEvents="box-none" className="absolute inset-x-1.5 inset-y-0 flex-row items-center">
          {previous && (
            <IconButton
              variant="floating"
              icon="chevron-left"
              label={t('find.results.previous')}
              onPress={() => onSelect(previous.timeMs)}
            />
          )}
          <View pointerEvents="none" className="flex-1" />
          {next && (
            <IconButton
              variant="floating"
              icon="chevron-right"
              label={t('find.results.next')}
              onPress={() => onSelect(next.timeMs)}
            />
          )}
        </View>
      </View>
      {subjectView && (
        <ActionButton
          icon="map-marker-path"
          label={t('shot.stand.title')}
          onPress={() => showWhereToStandAt(match.body, match.timeMs)}
        />
      )}
    </>
  );
};

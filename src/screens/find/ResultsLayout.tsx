import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Divider } from '@/components/controls/Card';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 24 };
/** Results that arrive, or are sorted, must not scroll the list. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface ResultsLayoutProps<Item> {
  /** The query and its picture: above the list in portrait, and beside it in the wide layout. */
  overview: ReactNode;
  listHeader: ReactNode;
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

export const ResultsLayout = <Item,>({
  overview,
  listHeader,
  items,
  getKey,
  renderRow,
}: ResultsLayoutProps<Item>): ReactElement => {
  const isWide = useIsWideLayout();
  return (
    <View className="flex-1 flex-row">
      {isWide && (
        <View className="flex-1">
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 pb-6 pl-4">
            {overview}
          </ScrollView>
        </View>
      )}
      <View className="flex-1">
        <FlashList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item, index }) => (
            <View
              className={`overflow-hidden bg-surface ${index === 0 ? 'rounded-t-card' : ''} ${index === items.length - 1 ? 'rounded-b-card' : ''}`}
            >
              {index > 0 && <Divider />}
              {renderRow(item)}
            </View>
          )}
          ListHeaderComponent={
            <>
              {!isWide && <View className="gap-3 pb-1">{overview}</View>}
              {listHeader}
            </>
          }
          contentContainerStyle={CONTENT_STYLE}
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
        />
      </View>
    </View>
  );
};

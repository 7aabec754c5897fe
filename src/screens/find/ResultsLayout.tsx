import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { CardListItem } from '@/components/layout/CardListItem';
import { LIST_CONTENT_STYLE, NO_SCROLL_ANCHORING } from '@/components/layout/list-style';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';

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
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 pb-6 pl-4">
            {overview}
          </ScrollView>
        </View>
      )}
      <View className={`flex-1 ${isWide ? 'max-w-md' : 'max-w-full'}`}>
        <FlashList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item, index }) => (
            <CardListItem isFirst={index === 0} isLast={index === items.length - 1}>
              {renderRow(item)}
            </CardListItem>
          )}
          ListHeaderComponent={
            <>
              {!isWide && <View className="gap-2">{overview}</View>}
              {listHeader}
            </>
          }
          contentContainerStyle={LIST_CONTENT_STYLE}
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
        />
      </View>
    </View>
  );
};

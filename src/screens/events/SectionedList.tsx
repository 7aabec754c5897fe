import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';

import { AppText } from '@/components/controls/AppText';
import { CardListItem } from '@/components/layout/CardListItem';
import { LIST_CONTENT_STYLE, NO_SCROLL_ANCHORING } from '@/components/layout/list-style';

export interface ListSection<Row> {
  title: string;
  rows: Row[];
}

type ListItem<Row> = { key: string } & (
  { type: 'title'; title: string } | { type: 'row'; row: Row; isFirst: boolean; isLast: boolean }
);

interface SectionedListProps<Row> extends Pick<
  FlashListProps<unknown>,
  'testID' | 'onEndReached' | 'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  /** Titles must be unique. */
  sections: ListSection<Row>[];
  renderRow: (row: Row) => ReactElement;
}

const flattenSection = <Row,>({ title, rows }: ListSection<Row>): ListItem<Row>[] => [
  { key: title, type: 'title', title },
  ...rows.map((row, index): ListItem<Row> => ({
    key: `${title} ${index}`,
    type: 'row',
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  })),
];

/** Titled cards of rows, virtualized row by row. */
export const SectionedList = <Row,>({
  sections,
  renderRow,
  ...listProps
}: SectionedListProps<Row>): ReactElement => (
  <FlashList
    {...listProps}
    data={useMemo(() => sections.flatMap(flattenSection), [sections])}
    keyExtractor={({ key }) => key}
    getItemType={({ type }) => type}
    contentContainerStyle={LIST_CONTENT_STYLE}
    maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
    onEndReachedThreshold={1}
    renderItem={({ item, index }) =>
      item.type === 'title' ? (
        <AppText variant="heading" role="heading" className={`pb-2 ${index === 0 ? 'pt-1' : 'pt-4'}`}>
          {item.title}
        </AppText>
      ) : (
        <CardListItem isFirst={item.isFirst} isLast={item.isLast}>
          {renderRow(item.row)}
        </CardListItem>
      )
    }
  />
);

import { Fragment, type ReactNode } from 'react';

interface FakeListProps<Item> {
  data: Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (row: { item: Item; index: number }) => ReactNode;
  ListHeaderComponent?: ReactNode;
  ListEmptyComponent?: ReactNode;
  ListFooterComponent?: ReactNode;
}

/** Renders every row at once. FlashList needs native layout, and FlatList updates on a timer, outside act(). */
export function FakeList<Item>({ data, keyExtractor, renderItem, ...props }: FakeListProps<Item>) {
  return (
    <>
      {props.ListHeaderComponent}
      {data.map((item, index) => (
        <Fragment key={keyExtractor(item)}>{renderItem({ item, index })}</Fragment>
      ))}
      {data.length === 0 && props.ListEmptyComponent}
      {props.ListFooterComponent}
    </>
  );
}

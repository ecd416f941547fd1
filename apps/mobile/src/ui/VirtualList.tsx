import { type ReactElement, type ReactNode, useRef } from 'react'
import { FlatList, type FlatListProps, View } from 'react-native'
import { useScrollProps } from './Screen'

const INITIAL_ROW_COUNT = 11

type ListOptions = Pick<
  FlatListProps<unknown>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'onEndReached'
  | 'refreshControl'
  | 'tabIndex'
  | 'testID'
>

export interface VirtualListProps<Item> extends ListOptions {
  items: Item[]
  getKey: (item: Item) => string
  renderItem: (item: Item, index: number) => ReactElement
  /** The list scrolls to the item with this key. */
  focusedKey?: string
}

export function VirtualList<Item>({
  items,
  getKey,
  renderItem,
  focusedKey,
  ...props
}: VirtualListProps<Item>): ReactNode {
  const listRef = useRef<FlatList<Item>>(null)
  const scrolledKeyRef = useRef<string>(undefined)
  const focusedIndex =
    focusedKey === undefined ? -1 : items.findIndex((item) => getKey(item) === focusedKey)

  function scrollToFocusedItem(): void {
    if (scrolledKeyRef.current === focusedKey) return
    scrolledKeyRef.current = focusedKey
    // The list measures the cell after the cell's content reports its layout.
    requestAnimationFrame(() =>
      listRef.current?.scrollToIndex({ index: focusedIndex, viewPosition: 0.3, animated: false }),
    )
  }

  return (
    <FlatList
      {...useScrollProps()}
      {...props}
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        index === focusedIndex ? (
          <View onLayout={scrollToFocusedItem}>{renderItem(item, index)}</View>
        ) : (
          renderItem(item, index)
        )
      }
      initialNumToRender={INITIAL_ROW_COUNT + Math.max(0, focusedIndex)}
      windowSize={7}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
      }
    />
  )
}

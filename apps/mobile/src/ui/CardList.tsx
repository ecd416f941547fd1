import type { ReactElement, ReactNode } from 'react'
import { Card, CardBody, CardCell } from './Card'
import { SectionHeader, type SectionHeaderProps } from './Section'
import { DetailText } from './Text'
import { VirtualList, type VirtualListProps } from './VirtualList'

export interface CardListSection<Item> extends Partial<SectionHeaderProps> {
  items: Item[]
  /** Without `emptyText`, a section that has no items is omitted. */
  emptyText?: string
}

type Entry<Item> = { key: string } & (
  | { header: SectionHeaderProps }
  | { emptyText: string }
  | { item: Item; isFirst: boolean; isLast: boolean }
)

interface CardListProps<Item> extends Omit<VirtualListProps<Item>, 'items' | 'renderItem'> {
  sections: CardListSection<Item>[]
  renderItem: (item: Item) => ReactNode
}

function listEntries<Item>(
  { title, count, action, items, emptyText }: CardListSection<Item>,
  getKey: (item: Item) => string,
): Entry<Item>[] {
  const entries = items.map((item, index): Entry<Item> => ({
    key: getKey(item),
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }))
  if (emptyText && entries.length === 0) entries.push({ key: `empty:${title}`, emptyText })
  if (title && entries.length > 0)
    entries.unshift({
      key: `header:${title}`,
      header: { title, action, count: count ?? items.length },
    })
  return entries
}

/** A virtualized list with one card for each section. */
export function CardList<Item>({
  sections,
  getKey,
  renderItem,
  ...props
}: CardListProps<Item>): ReactNode {
  function renderEntry(entry: Entry<Item>): ReactElement {
    if ('header' in entry) return <SectionHeader {...entry.header} />
    if ('emptyText' in entry)
      return (
        <Card>
          <CardBody>
            <DetailText>{entry.emptyText}</DetailText>
          </CardBody>
        </Card>
      )
    return (
      <CardCell isFirst={entry.isFirst} isLast={entry.isLast}>
        {renderItem(entry.item)}
      </CardCell>
    )
  }

  return (
    <VirtualList
      {...props}
      items={sections.flatMap((section) => listEntries(section, getKey))}
      getKey={({ key }) => key}
      renderItem={renderEntry}
    />
  )
}

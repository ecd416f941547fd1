import { CLOSING_STATUS_LABELS, type ClosingStatus, getClosingPath } from '@keyday/shared'
import { usePathname } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { AppScreen } from '../../shell'
import {
  createOptions,
  IconButton,
  Segments,
  Skeleton,
  TextField,
  Toolbar,
  VirtualList,
} from '../../ui'
import { ClosingCard } from './ClosingCard'
import { EmptyList, openNewClosing } from './EmptyList'
import { useClosingList } from './use-closing-list'

export function ClosingsScreen(): ReactNode {
  const pathname = usePathname()
  const [status, setStatus] = useState<ClosingStatus>('active')
  const [searchText, setSearchText] = useState('')
  const { view, matches, hasMore, loadMore } = useClosingList(status, searchText)
  const toolbar = (
    <Toolbar>
      <TextField
        label="Search closings"
        placeholder="Search closings"
        isLabelHidden
        icon="search"
        autoCorrect={false}
        returnKeyType="search"
        value={searchText}
        onChangeText={setSearchText}
        trailing={
          searchText !== '' && (
            <IconButton icon="close" label="Clear search" onPress={() => setSearchText('')} />
          )
        }
      />
      <Segments
        label="Status"
        options={createOptions(CLOSING_STATUS_LABELS)}
        value={status}
        onChange={setStatus}
      />
    </Toolbar>
  )
  return (
    <AppScreen
      title="Closings"
      view={view}
      toolbar={toolbar}
      actions={
        <IconButton
          variant="solid"
          icon="add"
          label="New closing"
          needsConnection
          onPress={openNewClosing}
        />
      }
    >
      <VirtualList
        key={status}
        items={matches}
        getKey={({ id }) => id}
        renderItem={(closing) => (
          <ClosingCard
            closing={closing}
            isSelected={`${pathname}/`.startsWith(`${getClosingPath(closing.id)}/`)}
          />
        )}
        onEndReached={loadMore}
        ListEmptyComponent={
          hasMore ? (
            <Skeleton />
          ) : (
            <EmptyList status={status} isSearching={searchText.trim() !== ''} />
          )
        }
      />
    </AppScreen>
  )
}

import { getClosingPath, getStreet } from '@keyday/shared'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { queryHistory } from '../../data/queries'
import { AppScreen, findQueryError, usePagedQuery } from '../../shell'
import { CardList } from '../../ui'
import { useClosingRecord } from '../closings/use-closing-record'
import { HistoryRow } from './HistoryRow'
import { mergeAdditions } from './merge-additions'

const PAGE_SIZE = 50

export function HistoryScreen(): ReactNode {
  const { closingId } = useLocalSearchParams<{ closingId: string }>()
  const recordView = useClosingRecord(closingId)
  const record = recordView.data
  const history = usePagedQuery(record && queryHistory(closingId), PAGE_SIZE)
  const entries =
    record && history.records && mergeAdditions(history.records, record, history.hasMore)
  return (
    <AppScreen
      title="History"
      subtitle={record ? getStreet(record.closing.address) : undefined}
      parentPath={getClosingPath(closingId)}
      view={{ data: entries, error: findQueryError(recordView, history) }}
    >
      {record && entries && (
        <CardList
          sections={[{ items: entries }]}
          getKey={({ id }) => id}
          renderItem={(entry) => <HistoryRow entry={entry} parties={record.parties} />}
          onEndReached={history.loadMore}
          tabIndex={0}
        />
      )}
    </AppScreen>
  )
}

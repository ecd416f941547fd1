import { type ReactElement, type ReactNode, useState } from 'react'
import { RefreshControl } from 'react-native'
import { useReload } from '../../shell'
import { useColors } from '../../theme/theme'
import { CardList, type CardListSection } from '../../ui'
import { ChaseSheet } from '../chase/ChaseSheet'
import { UploadSheet } from '../uploads/UploadSheet'
import { RescheduleSheet } from './RescheduleSheet'
import type { TodayData, TodayItem } from './today-data'
import { getItemKey } from './today-sections'
import { TodayRow, type TodaySheet } from './TodayRow'

interface TodayListProps {
  sections: CardListSection<TodayItem>[]
  closings: TodayData['closings']
  header?: ReactElement
}

export function TodayList({ sections, closings, header }: TodayListProps): ReactNode {
  const colors = useColors()
  const { reload, isReloading } = useReload()
  const [sheet, setSheet] = useState<TodaySheet | null>(null)
  const streetsByClosingId = new Map(closings.map(({ id, street }) => [id, street]))
  const closeSheet = (): void => setSheet(null)
  return (
    <>
      <CardList
        sections={sections}
        getKey={getItemKey}
        renderItem={(item) => (
          <TodayRow
            item={item}
            street={streetsByClosingId.get(item.closingId) ?? ''}
            onOpenSheet={setSheet}
          />
        )}
        ListHeaderComponent={header}
        refreshControl={
          <RefreshControl
            refreshing={isReloading}
            onRefresh={() => void reload()}
            tintColor={colors.accent}
            colors={[colors.accent]}
          />
        }
      />
      {sheet?.kind === 'reschedule' && (
        <RescheduleSheet target={sheet.target} onClose={closeSheet} />
      )}
      {sheet?.kind === 'chase' && <ChaseSheet target={sheet.target} onClose={closeSheet} />}
      {sheet?.kind === 'upload' && (
        <UploadSheet
          closingId={sheet.target.closingId}
          target={sheet.target}
          onClose={closeSheet}
        />
      )}
    </>
  )
}

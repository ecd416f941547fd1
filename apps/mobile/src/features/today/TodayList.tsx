import { type ReactElement, type ReactNode, useState } from 'react'
import { RefreshControl } from 'react-native'
import { useReload } from '../../shell'
import { useColors } from '../../theme/theme'
import { CardList, type CardListSection } from '../../ui'
import { ChaseSheet } from '../chase/ChaseSheet'
import { UploadSheet } from '../uploads/UploadSheet'
import { RescheduleSheet } from './RescheduleSheet'
import { getItemKey, type TodayItem } from './today-sections'
import { TodayRow, type TodaySheet } from './TodayRow'

interface TodayListProps {
  sections: CardListSection<TodayItem>[]
  streetsByClosingId: Record<string, string>
  header?: ReactElement
}

export function TodayList({ sections, streetsByClosingId, header }: TodayListProps): ReactNode {
  const colors = useColors()
  const { reload, isReloading } = useReload()
  const [sheet, setSheet] = useState<TodaySheet | null>(null)
  const closeSheet = (): void => setSheet(null)
  return (
    <>
      <CardList
        sections={sections}
        getKey={getItemKey}
        renderItem={(item) => (
          <TodayRow
            item={item}
            street={streetsByClosingId[item.closingId] ?? ''}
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

import {
  type CalendarDate,
  canEditKeyDate,
  type Closing,
  countDaysBetween,
  describeKeyDateEditors,
  formatCount,
  formatCountdown,
  formatLongDate,
  getKeyDate,
  type KeyDateName,
} from '@keyday/shared'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createClosingPatch } from '../../data/patches'
import { useActiveSession, useCallServer, useInlineAction, useUserLabel } from '../../shell'
import type { ColorName } from '../../theme/tokens'
import {
  Button,
  Card,
  CardBody,
  DetailText,
  HStack,
  IconTile,
  Notice,
  Row,
  Text,
  useToday,
} from '../../ui'
import { useMarkDateMet } from './use-mark-date-met'

function getHeadline(
  closing: Closing,
  name: KeyDateName,
  today: CalendarDate,
): { text: string; color: ColorName } {
  const date = getKeyDate(closing, name)
  if (date === null) return { text: 'Not set', color: 'secondary' }
  if (closing.metDates.includes(name)) return { text: 'Met', color: 'accent' }
  if (date < today && (name === 'effective' || closing.status !== 'active')) {
    return { text: `${formatCount(countDaysBetween(date, today), 'day')} ago`, color: 'text' }
  }
  return { text: formatCountdown(date, today), color: date < today ? 'late' : 'text' }
}

function FundingConfirmation({
  closing,
  date,
}: {
  closing: Closing
  date: CalendarDate
}): ReactNode {
  const { user } = useActiveSession()
  const getUserLabel = useUserLabel()
  const callServer = useCallServer()
  const runInline = useInlineAction()
  const { id: closingId, fundingConfirmedBy } = closing

  function toggleConfirmation(): void {
    const confirmed = fundingConfirmedBy === null
    const patch = createClosingPatch(closingId, () => ({
      fundingConfirmedBy: confirmed ? user.id : null,
    }))
    runInline(() =>
      callServer('confirmFunding', { closingId, expectedDate: date, confirmed }, patch),
    )
  }

  return (
    <Row
      title={
        fundingConfirmedBy
          ? `${getUserLabel(fundingConfirmedBy)} confirmed this date`
          : 'Not confirmed yet'
      }
      detail={fundingConfirmedBy ? null : 'Title or a coordinator confirms it.'}
      leading={<IconTile name="confirmed" tone={fundingConfirmedBy ? 'accent' : 'neutral'} />}
      trailingControl={
        canEditKeyDate(user.role, 'funding') && (
          <Button
            variant={fundingConfirmedBy ? 'muted' : 'tinted'}
            label={fundingConfirmedBy ? 'Withdraw' : 'Confirm'}
            needsConnection
            onPress={toggleConfirmation}
          />
        )
      }
    />
  )
}

export function KeyDateCard({
  closing,
  name,
  onChangeDate,
}: {
  closing: Closing
  name: KeyDateName
  onChangeDate: () => void
}): ReactNode {
  const { user } = useActiveSession()
  const today = useToday()
  const markDateMet = useMarkDateMet()
  const date = getKeyDate(closing, name)
  const isMet = closing.metDates.includes(name)
  const headline = getHeadline(closing, name, today)
  return (
    <Card>
      <CardBody>
        <View>
          {date ? <DetailText>{formatLongDate(date, today)}</DetailText> : null}
          <Text variant="tabTitle" color={headline.color}>
            {headline.text}
          </Text>
        </View>
        {canEditKeyDate(user.role, name) ? (
          <HStack wrap>
            <Button
              grow
              variant={date ? 'outline' : 'solid'}
              icon="calendar"
              label={date ? 'Change date' : 'Set date'}
              needsConnection
              onPress={onChangeDate}
            />
            {date !== null && name !== 'effective' && (
              <Button
                grow
                variant="outline"
                icon={isMet ? 'undo' : 'check'}
                label={isMet ? 'Mark not met' : 'Mark met'}
                needsConnection
                onPress={() => markDateMet(closing, name, !isMet)}
              />
            )}
          </HStack>
        ) : (
          <Notice tone="neutral" icon="lock" message={describeKeyDateEditors(name)} />
        )}
      </CardBody>
      {name === 'funding' && date !== null && <FundingConfirmation closing={closing} date={date} />}
    </Card>
  )
}

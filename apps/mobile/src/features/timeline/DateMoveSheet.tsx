import {
  type CalendarDate,
  type ClosingDates,
  describeAnchor,
  describeNonBusinessDay,
  formatShortDate,
  getErrorMessage,
  joinDetails,
  KEY_DATES,
  type KeyDateName,
  KeydayError,
} from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import {
  Card,
  CheckRow,
  DetailText,
  FormSheet,
  Notice,
  Row,
  Section,
  Text,
  TextField,
  toggleValue,
  useToday,
  VStack,
} from '../../ui'
import type { RecordSheetProps } from '../closings/use-closing-record'
import { describeDateMove } from './describe-date-move'
import { useDateMove } from './use-date-move'

function DateChange({
  from,
  to,
  emptyLabel,
}: {
  from: CalendarDate | null
  to: CalendarDate | null
  emptyLabel: string
}): ReactNode {
  const today = useToday()
  return (
    <Text variant="detail" weight="700">
      <DetailText weight="400" style={styles.previousDate}>
        {from ? formatShortDate(from, today) : emptyLabel}
      </DetailText>
      {` → ${to ? formatShortDate(to, today) : emptyLabel}`}
    </Text>
  )
}

interface DateMoveSheetProps extends RecordSheetProps {
  changes: Partial<ClosingDates>
  /** Runs after the move is stored. It is responsible for closing the sheet. */
  onMoved: () => unknown
}

/** The confirmation for every change to a closing's dates. */
export function DateMoveSheet({
  record,
  changes,
  onMoved,
  onClose,
}: DateMoveSheetProps): ReactNode {
  const today = useToday()
  const [acceptedNames, setAcceptedNames] = useState<KeyDateName[]>([])
  const [reason, setReason] = useState('')
  const { requestedMove, move, suggestions, nextDates, orderWarnings, applyMove } = useDateMove(
    record,
    changes,
    acceptedNames,
  )

  function describeResets(name: KeyDateName): string {
    const { metDates, fundingConfirmedBy } = record.closing
    return joinDetails(
      metDates.includes(name) && 'No longer met',
      name === 'funding' && fundingConfirmedBy && 'Needs confirming again',
    )
  }

  async function confirmMove(): Promise<void> {
    await applyMove(reason)
    try {
      await onMoved()
    } catch (error) {
      throw new KeydayError(
        'failed-precondition',
        `The dates are saved, but your other changes are not. ${getErrorMessage(error)}`,
      )
    }
  }

  function renderDayNote(date: CalendarDate | null): ReactNode {
    const note = date && describeNonBusinessDay(date, nextDates.holidays, today)
    return note ? <DetailText color="soon">{note}</DetailText> : null
  }

  // The list of items has no maximum length, so everything else comes before it.
  return (
    <FormSheet
      {...describeDateMove(requestedMove, today)}
      isDirty={reason !== ''}
      onSubmit={confirmMove}
      onClose={onClose}
    >
      {orderWarnings.length > 0 && <Notice message={orderWarnings.join('\n')} />}
      <VStack gap={0}>
        <Card>
          {requestedMove.keyDates.map(({ name, from, to }) => (
            <Row
              key={name}
              title={KEY_DATES[name].label}
              detail={describeResets(name)}
              trailing={<DateChange from={from} to={to} emptyLabel="Not set" />}
            >
              {renderDayNote(to)}
            </Row>
          ))}
        </Card>
        {suggestions.length > 0 && (
          <Section title="Also move">
            {suggestions.map(({ name, from, to }) => {
              const isAccepted = acceptedNames.includes(name)
              return (
                <CheckRow
                  key={name}
                  title={KEY_DATES[name].label}
                  detail={isAccepted && describeResets(name)}
                  trailing={
                    isAccepted ? (
                      <DateChange from={from} to={to} emptyLabel="Not set" />
                    ) : (
                      <DetailText>stays {from && formatShortDate(from, today)}</DetailText>
                    )
                  }
                  isChecked={isAccepted}
                  onChange={(isChecked) =>
                    setAcceptedNames(toggleValue(acceptedNames, name, isChecked))
                  }
                >
                  {isAccepted && renderDayNote(to)}
                </CheckRow>
              )
            })}
          </Section>
        )}
      </VStack>
      <TextField
        label="Reason (optional)"
        placeholder="Kept in the history"
        value={reason}
        onChangeText={setReason}
      />
      <Section
        title="These will move"
        count={move.items.length}
        emptyText="No tasks or documents change."
      >
        {move.items.map(({ id, label, isOpen, from, schedule }) => (
          <Row
            key={id}
            title={label}
            detail={joinDetails(describeAnchor(schedule), !isOpen && 'Done')}
            trailing={<DateChange from={from} to={schedule.dueDate} emptyLabel="Waiting" />}
          >
            {isOpen && renderDayNote(schedule.dueDate)}
          </Row>
        ))}
      </Section>
    </FormSheet>
  )
}

const styles = StyleSheet.create({ previousDate: { textDecorationLine: 'line-through' } })

import { createContext, type ReactNode, useState } from 'react'
import { Button } from './Button'
import { HStack } from './layout'
import { ErrorNotice } from './Notice'
import { useIsDisabled } from './offline-context'
import { Sheet, type SheetProps } from './Sheet'
import { Text } from './Text'
import { useAsyncAction } from './use-async-action'

/** Submits the enclosing form. Single-line text fields call it on the return key. */
export const SubmitContext = createContext<(() => unknown) | null>(null)

interface DiscardButtonsProps {
  onKeep: () => void
  onDiscard: () => void
}

export const DISCARD_QUESTION = 'Discard your changes?'

export function DiscardButtons({ onKeep, onDiscard }: DiscardButtonsProps): ReactNode {
  return (
    <HStack wrap>
      <Button grow variant="outline" label="Keep editing" onPress={onKeep} />
      <Button grow variant="danger" label="Discard" onPress={onDiscard} />
    </HStack>
  )
}

interface FormSheetProps extends Omit<SheetProps, 'footer'> {
  submitLabel: string
  /** A rejection is shown above the buttons, and the sheet stays open. */
  onSubmit: () => unknown
  cancelLabel?: string
  /** If true, dismissing the sheet asks for confirmation. */
  isDirty?: boolean
  isDestructive?: boolean
  isSubmitDisabled?: boolean
}

export function FormSheet(props: FormSheetProps): ReactNode {
  const {
    submitLabel,
    cancelLabel = 'Cancel',
    onSubmit,
    onClose,
    isDirty,
    isDestructive,
    isSubmitDisabled,
    children,
    ...sheetProps
  } = props
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const submission = useAsyncAction()
  const isDisabled = useIsDisabled({ disabled: isSubmitDisabled, needsConnection: true })
  const submitForm = (): Promise<void> => submission.run(onSubmit)

  const footer = isConfirmingDiscard ? (
    <>
      <Text variant="row" role="alert">
        {DISCARD_QUESTION}
      </Text>
      <DiscardButtons onKeep={() => setIsConfirmingDiscard(false)} onDiscard={onClose} />
    </>
  ) : (
    <>
      <ErrorNotice message={submission.error} />
      <HStack wrap>
        <Button grow variant="outline" label={cancelLabel} onPress={onClose} />
        <Button
          grow
          variant={isDestructive ? 'danger' : 'solid'}
          label={submitLabel}
          disabled={isDisabled}
          isBusy={submission.isPending}
          onPress={submitForm}
        />
      </HStack>
    </>
  )
  return (
    <Sheet
      {...sheetProps}
      footer={footer}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <SubmitContext value={isDisabled ? null : submitForm}>{children}</SubmitContext>
    </Sheet>
  )
}

interface ConfirmSheetProps extends Pick<
  FormSheetProps,
  'title' | 'submitLabel' | 'cancelLabel' | 'isDestructive' | 'onClose' | 'children'
> {
  message: string
  onConfirm: () => Promise<unknown>
}

/** Closes once `onConfirm` resolves. */
export function ConfirmSheet({
  message,
  onConfirm,
  children,
  ...props
}: ConfirmSheetProps): ReactNode {
  return (
    <FormSheet {...props} onSubmit={() => onConfirm().then(props.onClose)}>
      <Text>{message}</Text>
      {children}
    </FormSheet>
  )
}

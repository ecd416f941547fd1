import { type ReactNode, useState } from 'react'
import { Platform, type TextInputKeyPressEvent, View } from 'react-native'
import { createThemedStyles } from '../../theme/theme'
import { RADIUS } from '../../theme/tokens'
import { ErrorNotice, HStack, IconButton, PlainInput, ScreenFooter, useIsOffline } from '../../ui'
import { type QuickAction, QuickActions } from './QuickActions'
import type { ComposerState } from './use-composer'

interface ComposerProps {
  composer: ComposerState
  isAssistantBusy: boolean
  onQuickAction: (action: QuickAction) => void
}

export function Composer({ composer, isAssistantBusy, onQuickAction }: ComposerProps): ReactNode {
  const styles = useStyles()
  const isOffline = useIsOffline()
  const [isFocused, setIsFocused] = useState(false)
  const { text, isNote, changeValue, submitText } = composer
  const canSubmit =
    text.trim() !== '' && !isOffline && !(isNote ? composer.isSaving : isAssistantBusy)
  const placeholder = isNote ? 'Log a call or a note' : 'Ask about this closing'

  /** On a hardware keyboard, Enter sends and Shift+Enter adds a line. */
  function handleWebKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent
    if (key !== 'Enter' || shiftKey || isComposing) return
    event.preventDefault()
    if (canSubmit) void submitText()
  }

  return (
    <ScreenFooter hasDivider={false}>
      <ErrorNotice message={composer.error} />
      <View style={[styles.box, isFocused && styles.focused]}>
        <QuickActions disabled={isAssistantBusy || isOffline} onPress={onQuickAction} />
        <HStack gap={2} style={styles.inputRow}>
          <IconButton
            icon="note"
            variant={isNote ? 'tinted' : undefined}
            label={isNote ? 'Ask the assistant instead' : 'Write a note instead'}
            needsConnection
            onPress={() => changeValue({ isNote: !isNote })}
          />
          <PlainInput
            multiline
            aria-label={placeholder}
            placeholder={placeholder}
            readOnly={isOffline}
            value={text}
            onChangeText={(newText) => changeValue({ text: newText })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            onKeyPress={Platform.OS === 'web' ? handleWebKeyPress : undefined}
            style={styles.input}
          />
          <IconButton
            variant="solid"
            icon={isNote ? 'check' : 'up'}
            label={isNote ? 'Save note' : 'Send'}
            disabled={!canSubmit}
            onPress={submitText}
          />
        </HStack>
      </View>
    </ScreenFooter>
  )
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.composer,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  inputRow: { paddingHorizontal: 4, alignItems: 'flex-end' },
  // A native multiline input grows with its text by default. A textarea needs `fieldSizing`.
  input: {
    maxHeight: 140,
    lineHeight: 22,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
}))

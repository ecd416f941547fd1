import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Logo, Screen, ScrollBody, Text, VStack } from '../../ui'
import { CredentialForm } from './CredentialForm'

export function AuthLayout({
  title,
  message,
  children,
}: {
  title: string
  message: string
  children: ReactNode
}): ReactNode {
  return (
    <Screen>
      <ScrollBody contentContainerStyle={styles.content}>
        <VStack gap={8} style={styles.heading}>
          <Logo size={64} />
          <Text variant="tabTitle" role="heading" align="center">
            {title}
          </Text>
          <Text color="secondary" align="center">
            {message}
          </Text>
        </VStack>
        <CredentialForm>
          <VStack>{children}</VStack>
        </CredentialForm>
      </ScrollBody>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, maxWidth: 400, justifyContent: 'center', paddingTop: 24 },
  heading: { alignItems: 'center', marginBottom: 28 },
})

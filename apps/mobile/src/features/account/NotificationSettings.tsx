import * as Linking from 'expo-linking'
import type { ReactNode } from 'react'
import { Platform, Switch } from 'react-native'
import { updatePreferences } from '../../data/own-records'
import { useInlineAction, useRuntime, useWriter } from '../../shell'
import { useStoreState } from '../../storage/store'
import { useColors } from '../../theme/theme'
import { Card, CardBody, IconTile, Notice, Row, useIsOffline } from '../../ui'
import { permissionStore } from '../notifications/permission-store'

export function NotificationSettings(): ReactNode {
  const { pushService } = useRuntime()
  const writer = useWriter()
  const colors = useColors()
  const isOffline = useIsOffline()
  const runInline = useInlineAction()
  const permission = useStoreState(permissionStore)
  const isDenied = permission === 'denied'
  const isAvailable = pushService !== null && !isDenied

  function setPushEnabled(pushEnabled: boolean): void {
    runInline(() =>
      Promise.all([
        updatePreferences(writer, { pushEnabled }),
        permissionStore.refreshPermission(pushEnabled),
      ]),
    )
  }

  return (
    <Card>
      <Row
        title="Notifications"
        detail={
          pushService
            ? "New drafts, documents received, and tomorrow's deadlines at 8:00 AM"
            : 'Notifications are not set up for this workspace.'
        }
        leading={<IconTile name="bell" />}
        trailingControl={
          <Switch
            aria-label="Notifications"
            value={isAvailable && writer.user.pushEnabled}
            disabled={!isAvailable || isOffline}
            onValueChange={setPushEnabled}
            trackColor={{ true: colors.brand, false: colors.outline }}
            thumbColor={colors.onBrand}
            {...Platform.select({ web: { activeThumbColor: colors.onBrand } })}
          />
        }
      />
      {permission === 'undetermined' && writer.user.pushEnabled && (
        <CardBody>
          <Notice
            tone="accent"
            icon="bell"
            message="This device needs your permission to show notifications."
            action={{
              label: 'Allow',
              onPress: () => runInline(() => permissionStore.refreshPermission(true)),
            }}
          />
        </CardBody>
      )}
      {isDenied && (
        <CardBody>
          <Notice
            message="Notifications off — enable in Settings."
            action={
              Platform.OS === 'web'
                ? undefined
                : { label: 'Open Settings', onPress: Linking.openSettings }
            }
          />
        </CardBody>
      )}
    </Card>
  )
}

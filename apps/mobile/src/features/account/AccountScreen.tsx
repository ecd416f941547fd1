import { USER_ROLE_LABELS } from '@keyday/shared'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import { AppScreen, useActiveSession, useWorkspaceView } from '../../shell'
import {
  Avatar,
  Button,
  Card,
  ErrorNotice,
  Icon,
  IconTile,
  Row,
  ScrollBody,
  useAsyncAction,
  VStack,
} from '../../ui'
import { NotificationSettings } from './NotificationSettings'
import { useSignOut } from './use-sign-out'

export function AccountScreen(): ReactNode {
  const { user } = useActiveSession()
  const workspace = useWorkspaceView().data?.workspace
  const signOut = useSignOut()
  const signingOut = useAsyncAction()
  return (
    <AppScreen title="Account">
      <ScrollBody>
        <VStack>
          <Card>
            <Row title={user.name} detail={user.email} leading={<Avatar name={user.name} />} />
            {workspace && (
              <Row
                title={workspace.name}
                detail="Workspace"
                leading={<IconTile name="workspace" />}
              />
            )}
            <Row
              title={USER_ROLE_LABELS[user.role]}
              detail="Role"
              leading={<IconTile name="confirmed" />}
            />
          </Card>
          <NotificationSettings />
          {Platform.OS === 'web' && user.role === 'owner' && (
            <Card>
              <Row
                title="Manage workspace"
                detail="Add members and change their roles"
                leading={<IconTile name="team" />}
                trailing={<Icon name="forward" color="secondary" size={18} />}
                onPress={() => router.push('/workspace')}
              />
            </Card>
          )}
          <ErrorNotice message={signingOut.error} />
          <Button
            variant="outline"
            icon="signOut"
            label="Sign out"
            isBusy={signingOut.isPending}
            onPress={() => signingOut.run(signOut)}
          />
        </VStack>
      </ScrollBody>
    </AppScreen>
  )
}

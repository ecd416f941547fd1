import { usePathname } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { useHasSidebar } from '../../shell'
import { createThemedStyles } from '../../theme/theme'
import { EmptyState } from '../../ui'
import { ClosingsScreen } from '../closings/ClosingsScreen'
import { ThreadsScreen } from '../threads/ThreadsScreen'
import { Sidebar } from './TabLinks'
import { type Tab, TABS } from './tabs'

/** A thread belongs to the Threads tab only if it was opened from there. */
function getActiveTabPath(pathname: string, previousPath: Tab['path']): Tab['path'] {
  if (pathname.includes('/threads/') && previousPath === '/threads') return '/threads'
  if (pathname.startsWith('/closings/')) return '/closings'
  if (pathname === '/workspace') return '/account'
  return TABS.find(({ path }) => path === pathname)?.path ?? '/'
}

/** On a wide web window: the sidebar, and the list that the open screen belongs to. */
export function SidePanes(): ReactNode {
  const styles = useStyles()
  const pathname = usePathname()
  const [previousPath, setPreviousPath] = useState<Tab['path']>('/')
  const activePath = getActiveTabPath(pathname, previousPath)
  if (activePath !== previousPath) setPreviousPath(activePath)

  if (!useHasSidebar()) return null
  return (
    <>
      <Sidebar activePath={activePath} />
      {activePath === '/closings' && (
        <View style={styles.listPane}>
          <ClosingsScreen />
        </View>
      )}
      {activePath === '/threads' && (
        <View style={styles.listPane}>
          <ThreadsScreen />
        </View>
      )}
    </>
  )
}

export function ClosingsTab(): ReactNode {
  const styles = useStyles()
  if (!useHasSidebar()) return <ClosingsScreen />
  return (
    <View style={styles.placeholder}>
      <EmptyState
        icon="house"
        tone="neutral"
        title="Select a closing"
        message="Its dates, parties, tasks, documents and messages open here."
      />
    </View>
  )
}

export function ThreadsTab(): ReactNode {
  const styles = useStyles()
  if (!useHasSidebar()) return <ThreadsScreen />
  return (
    <View style={styles.placeholder}>
      <EmptyState
        icon="threads"
        tone="neutral"
        title="Select a thread"
        message="Its messages and drafts open here."
      />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  listPane: {
    width: '30%',
    minWidth: 310,
    maxWidth: 400,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  placeholder: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}))

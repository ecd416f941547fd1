import { formatInstant, type Instant } from '@keyday/shared'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useStoreState } from '../storage/store'
import {
  ErrorNotice,
  Header,
  type HeaderProps,
  layoutStyles,
  Notice,
  Screen,
  ScrollBody,
  Skeleton,
  useIsOffline,
  useToday,
  VStack,
} from '../ui'
import { useInlineError } from './inline-error'
import { navigateBack } from './navigation'
import { useRuntime } from './services'
import { LoadFailedView, NotFoundView, OfflineView } from './status-views'
import type { ViewState } from './use-cached-view'
import { useReload } from './use-reload'

function OfflineBanner({ savedAt }: { savedAt?: Instant }): ReactNode {
  const { offlineSince } = useStoreState(useRuntime().connection)
  const { reload } = useReload()
  const today = useToday()
  // Live data is current up to the moment that the connection dropped.
  const currentAt = savedAt ?? offlineSince
  return (
    <Notice
      icon="offline"
      message="Offline — showing saved data."
      detail={currentAt === null ? undefined : `Saved ${formatInstant(currentAt, today)}`}
      action={{ label: 'Retry', onPress: reload }}
    />
  )
}

/** Explains why `view` has no data. */
export function ViewPlaceholder({ view }: { view: ViewState<unknown> }): ReactNode {
  const isOffline = useIsOffline()
  const { reload } = useReload()
  if (view.error === 'denied') return <NotFoundView />
  if (isOffline) return <OfflineView onRetry={reload} />
  return view.error ? <LoadFailedView onRetry={reload} /> : <Skeleton />
}

interface AppScreenProps extends Omit<HeaderProps, 'onBack'> {
  /** Where Back leads if there is no history. Tabs omit it. */
  parentPath?: string
  /** If given, `children` render only once it has data. */
  view?: ViewState<unknown>
  /** Rendered under the header in every state. */
  toolbar?: ReactNode
  children?: ReactNode
}

/** The frame of every signed-in screen: banners, header, and the loading, offline and error states. */
export function AppScreen({
  parentPath,
  view,
  toolbar,
  children,
  ...header
}: AppScreenProps): ReactNode {
  const isOffline = useIsOffline()
  const inlineError = useInlineError()
  const hasData = view?.data !== null
  const isStale = hasData && (isOffline || view?.error === 'failed')
  return (
    <Screen>
      {(isStale || inlineError.message !== null) && (
        <VStack
          gap={8}
          style={[
            layoutStyles.content,
            header.isFullWidth && layoutStyles.fullWidth,
            styles.banners,
          ]}
        >
          {isStale && <OfflineBanner savedAt={view?.savedAt} />}
          <ErrorNotice
            message={inlineError.message}
            action={{ label: 'Dismiss', onPress: inlineError.dismiss }}
          />
        </VStack>
      )}
      <Header {...header} onBack={parentPath ? () => navigateBack(parentPath) : undefined} />
      {toolbar}
      {view && !hasData ? (
        <ScrollBody>
          <ViewPlaceholder view={view} />
        </ScrollBody>
      ) : (
        children
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({ banners: { paddingTop: 12 } })

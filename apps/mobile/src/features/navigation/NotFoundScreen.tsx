import type { ReactNode } from 'react'
import { AppScreen } from '../../shell'
import { NOT_FOUND_VIEW } from '../closings/use-closing-record'

export function NotFoundScreen(): ReactNode {
  return <AppScreen title="Keyday" parentPath="/" view={NOT_FOUND_VIEW} />
}

import { useState } from 'react'
import { useCachedView } from '../../shell'

export type TodayScope = 'all' | 'mine'

/** The All or Mine choice, remembered on the device. */
export function useTodayScope(): [TodayScope, (scope: TodayScope) => void] {
  const [choice, setChoice] = useState<{ scope: TodayScope } | null>(null)
  const { data } = useCachedView('todayScope', choice, null)
  return [data?.scope ?? 'all', (scope) => setChoice({ scope })]
}

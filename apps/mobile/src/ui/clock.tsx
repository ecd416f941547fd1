import { type CalendarDate, type Instant, toCalendarDate } from '@keyday/shared'
import { millisecondsInMinute } from 'date-fns/constants'
import { createContext, type ReactNode, use, useEffect, useState } from 'react'
import { AppState } from 'react-native'

// Separate contexts, so that components that need only the date do not render every minute.
const NowContext = createContext<Instant>(0)
const TodayContext = createContext<CalendarDate>('')

/** Updates at each minute boundary and when the app returns to the foreground. */
export function ClockProvider({ children }: { children: ReactNode }): ReactNode {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const updateNow = (): void => setNow(Date.now())
    const timer = setTimeout(updateNow, millisecondsInMinute - (now % millisecondsInMinute))
    const subscription = AppState.addEventListener('change', updateNow)
    return () => {
      clearTimeout(timer)
      subscription.remove()
    }
  }, [now])
  return (
    <NowContext value={now}>
      <TodayContext value={toCalendarDate(now)}>{children}</TodayContext>
    </NowContext>
  )
}

export function useNow(): Instant {
  return use(NowContext)
}

/** Returns the current date in the device's time zone. */
export function useToday(): CalendarDate {
  return use(TodayContext)
}

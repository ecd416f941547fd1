import { useEffect, useState } from 'react'

/** Returns false until the component's first frame has been drawn, so that costly work can wait for it. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false)
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setHasPainted(true))
    return () => cancelAnimationFrame(frameId)
  }, [])
  return hasPainted
}

import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { useIsOffline } from '../../ui'
import type { PickedFile } from './pickers'

export function useFileDrop(onDrop: (files: PickedFile[]) => void): boolean {
  const isFocused = useIsFocused()
  const isOffline = useIsOffline()
  const [isDragging, setIsDragging] = useState(false)

  const handleDragEvent = useEffectEvent((event: DragEvent) => {
    if (!isFocused || !event.dataTransfer?.types.includes('Files')) return
    // The browser's default is to navigate to the dropped file.
    event.preventDefault()
    setIsDragging(event.type === 'dragover' && !isOffline)
    if (event.type !== 'drop' || isOffline) return
    onDrop(
      [...event.dataTransfer.files].map((file) => ({
        uri: URL.createObjectURL(file),
        name: file.name,
        size: file.size,
      })),
    )
  })

  useEffect(() => {
    const controller = new AbortController()
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, (event) => handleDragEvent(event), {
        signal: controller.signal,
      })
    }
    return () => controller.abort()
  }, [])
  return isDragging
}

import * as Clipboard from 'expo-clipboard'
import { Platform, Share } from 'react-native'
import { useShowToast } from '../ui'
import { useInlineAction } from './inline-error'
import { useRuntime } from './services'

/** Returns a function that shares the web link of `path`, or copies it in a browser. */
export function useShareLink(): (path: string) => void {
  const { webOrigin } = useRuntime()
  const showToast = useShowToast()
  const runInline = useInlineAction()
  return (path) =>
    runInline(async () => {
      const url = webOrigin + path
      if (Platform.OS !== 'web')
        return Share.share(Platform.OS === 'ios' ? { url } : { message: url })
      await Clipboard.setStringAsync(url)
      showToast({ message: 'Link copied' })
    })
}

import 'tsx/cjs'
import type { ConfigContext, ExpoConfig } from 'expo/config'
import { readWebDomain } from './src/release-settings'

/** Adds the settings that open `https://{webDomain}/closings/...` links in the app. */
export default function addLinkSettings({ config }: ConfigContext): Partial<ExpoConfig> {
  const host = readWebDomain()
  if (host === '') return config
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host, pathPrefix: '/closings' }],
        },
      ],
    },
  }
}

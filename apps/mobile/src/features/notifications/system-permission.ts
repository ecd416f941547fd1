import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications'

export interface SystemPermission {
  status: 'granted' | 'denied' | 'undetermined'
  canAskAgain: boolean
}

export function getPermission(): Promise<SystemPermission> {
  return getPermissionsAsync()
}

export function requestPermission(): Promise<SystemPermission> {
  return requestPermissionsAsync()
}

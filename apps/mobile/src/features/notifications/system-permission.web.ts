import type { SystemPermission } from './system-permission'

function toSystemPermission(permission: NotificationPermission): SystemPermission {
  return permission === 'default'
    ? { status: 'undetermined', canAskAgain: true }
    : { status: permission, canAskAgain: false }
}

export async function getPermission(): Promise<SystemPermission> {
  // Safari on iOS defines `Notification` only in an installed web app.
  return toSystemPermission('Notification' in window ? Notification.permission : 'denied')
}

export async function requestPermission(): Promise<SystemPermission> {
  return toSystemPermission(await Notification.requestPermission())
}

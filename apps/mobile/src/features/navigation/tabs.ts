export const TABS = [
  {
    routeName: 'index',
    path: '/',
    label: 'Today',
    icon: 'today',
    iosSymbol: 'sun.max',
    androidSymbol: 'light_mode',
  },
  {
    routeName: 'closings',
    path: '/closings',
    label: 'Closings',
    icon: 'house',
    iosSymbol: 'house',
    androidSymbol: 'home',
  },
  {
    routeName: 'threads',
    path: '/threads',
    label: 'Threads',
    icon: 'threads',
    iosSymbol: 'bubble.left.and.bubble.right',
    androidSymbol: 'forum',
  },
  {
    routeName: 'account',
    path: '/account',
    label: 'Account',
    icon: 'account',
    iosSymbol: 'person.crop.circle',
    androidSymbol: 'account_circle',
  },
] as const

export type Tab = (typeof TABS)[number]

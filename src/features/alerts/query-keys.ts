export const ALERT_QUERY_KEYS = {
  inbox: ['alerts', 'inbox'],
  preferences: ['alerts', 'preferences'],
  subscription: ['alerts', 'subscription'],
  ntfyToken: ['alerts', 'ntfyToken'],
  permission: ['alerts', 'permission'],
} as const;

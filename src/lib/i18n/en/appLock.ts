export const appLock = {
  section: 'Security',
  setting: 'App lock',
  footnote:
    'Asks for your face, fingerprint or passcode on opening and before Apply, and hides Trunkline in the app switcher.',
  noDeviceLock: 'Set a passcode for this phone first.',
  locked: 'Locked',
  lockedDetail: 'Use your face, fingerprint or passcode to continue.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Trunkline',
  applyPrompt: 'Confirm this change',
  settingPrompt: 'Change the app lock',
} as const;

export const boot = {
  title: 'Boot & Images',
  summary: 'Boot variable, software images, flash space',
  objectName: 'boot image',
  changeImage: 'Change boot image',
  software: 'Software',
  uses: { running: 'Running', nextReload: 'Next reload', configured: 'After saving' },
  notSet: 'Not set',
  unsaved: 'The new boot image is not saved',
  unsavedDetail: 'A reload starts the previous image until you save the configuration.',
  saveConfig: 'Save config',
  installMode: 'This switch is in install mode',
  installModeDetail:
    'packages.conf selects the version, not the boot variable. Upgrade with the switch’s install commands.',
  flash: 'Flash',
  freeSpace: '{{size}} free',
  usedSpace: '{{usedSize}} of {{totalSize}} used',
  images: 'Images',
  noImages: 'No software images in the top directory',
  otherFiles: 'Other files',
  noOtherFiles: 'No other files',
  showAllFiles: 'Show all {{count}} files',
  directory: 'Directory',
  useImage: 'Boot from this image',
  deleteImage: 'Delete image',
  deleteImageDetail: 'Frees {{size}}. This cannot be undone.',
  form: {
    title: 'Boot image',
    systemImage: 'System image',
    systemImageHint: 'Used from the next reload, once the configuration is saved.',
    kickstartImage: 'Kickstart image',
    kickstartImageHint: 'It must be the same version as the system image.',
  },
  refusal: {
    unmodelled:
      'This switch has boot statements that Trunkline cannot edit. Change them on the command line.',
    versionMismatch:
      'The kickstart image is {{kickstartVersion}} and the system image is {{systemVersion}}. Choose a pair of the same version.',
  },
  impact: {
    unset: 'The switch will have no boot image',
    unsetDetail: 'After a reload it may stop at the boot loader, which needs console access.',
    bundleMode: 'The switch will leave install mode',
    bundleModeDetail:
      'Booting a .bin file selects bundle mode, which uses more memory and drops installed patches. Keep packages.conf to stay in install mode.',
    stackMembers: 'The switch does not check this file',
    stackMembersDetail:
      'It must suit this model and, in a stack, be on the flash of every member. A member without it may not boot.',
    nextReload: 'Nothing restarts now',
    nextReloadDetail: 'Save the configuration afterwards. The switch starts this image at its next reload.',
  },
  problem: {
    unset: 'No boot image is set',
    unsetEvidence: 'After a reload the switch may stop at the boot loader.',
    otherImage: 'A reload would change the software',
    otherImageEvidence: 'The switch runs {{runningImage}} and would start {{nextImage}}.',
  },
} as const;

export const about = {
  version: 'Limpid, version {{version}}',
  topic: {
    privacy: {
      title: 'Nothing is collected',
      body: 'Limpid has no account, server, advertising or tracking. Your data leaves this phone only in what you export or back up, and in the phone’s own backups.',
    },
    doses: {
      title: 'How doses are worked out',
      body: 'Doses come from a model of the water’s chemistry that allows for alkalinity, stabilizer, borate, salt and temperature. They can be no more accurate than your test and your volume, so retest after adding. The product’s label always wins.',
    },
    targets: {
      title: 'Targets are advice',
      body: 'The recommended ranges are for private pools and spas. A public pool must follow its local rules, which may differ.',
    },
    fonts: {
      title: 'Typefaces',
      body: 'Atkinson Hyperlegible Next and Barlow Semi Condensed, both under the SIL Open Font License.',
    },
  },
};

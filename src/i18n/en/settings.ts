export const settings = {
  title: 'Settings',
  vibration: 'Vibration',
  sound: 'Sound',
  language: 'Language',
  languages: {
    device: 'Same as device',
    en: 'English',
    ja: '日本語',
  },
  restore: 'Restore purchases',
  forParents: 'For parents',
  recordsStay:
    'Records stay on this device. They are not backed up, so they go with it if it is lost or the app is removed.',
  about: {
    title: 'About',
    privacy: {
      title: 'Privacy',
      body: 'There is no account, no advertising and no analytics. Names and practice records are never sent anywhere. If you subscribe through an app store, that store learns of the purchase, and no one else does.',
    },
    records: {
      title: 'Your records',
    },
    terms: {
      title: 'Terms',
      body: 'You may use the app, and what it prints, for practice at home or in class. It comes as it is, with no promise of any examination result. A store subscription renews until you cancel it in that store, which also handles refunds under its own terms.',
    },
    grades: {
      title: 'Grades are not official',
      body: 'The grades and problems are modelled on Japanese soroban examinations, for practice. They do not come from any examining body, and a pass here is not a qualification.',
    },
    credits: {
      title: 'Credits',
      body: 'The typeface is M PLUS 1p, under the SIL Open Font License. The icons are Lucide, under the ISC License.',
    },
  },
};

import type { Topic } from './TopicList';

export const PRIVACY_SUMMARY: Topic = {
  icon: 'shield-checkmark-outline',
  title: 'Your readings are yours',
  text: 'Barefoot uses them to show your results and to back them up. It has no adverts, analytics or trackers, and it doesn’t sell your data.',
};

export const STORAGE_TOPICS: Topic[] = [
  {
    icon: 'phone-portrait-outline',
    title: 'On this phone',
    text: 'Each member’s name, sex, birth date, height, goal, DXA result, readings and notes, and a copy of what friends share with you. Your paired scale, alarms, this phone’s settings and your passcode are never sent to your account.',
  },
  {
    icon: 'cloud-outline',
    title: 'In your account',
    text: 'Your e-mail address, name, friends, friend requests, members, readings and notes are stored with Google’s Firebase service, so that your other phones can restore them.',
  },
  {
    icon: 'archive-outline',
    title: 'In your phone’s own backup',
    text: 'An iPhone’s backup to iCloud or a computer includes Barefoot’s members, readings, notes and alarms, and the copy of what friends share. Deleting them in Barefoot doesn’t change a backup that was already made. On Android, Barefoot is left out of Google’s cloud backup.',
  },
  {
    icon: 'bluetooth',
    title: 'Never your location',
    text: 'Bluetooth is used only to find your scale and receive its readings. Older Android phones ask for the location permission for that, but Barefoot doesn’t read where you are.',
  },
];

/** `itemLabels` lists what the health store called `healthStoreName` takes. */
export function getSharingTopics(healthStoreName: string, itemLabels: string[]): Topic[] {
  return [
    {
      icon: 'people-outline',
      title: 'Friends',
      text: 'Anyone with your friend code can see your name. Friends also see the name, colour, latest reading and a year of weights of each member you share, even one who hides their numbers. They never see notes, birth dates or your e-mail address.',
    },
    {
      icon: 'heart-outline',
      title: healthStoreName,
      text: `If you switch it on, Barefoot adds these items from one member’s new readings, and from earlier ones if you ask, to keep their health record up to date: ${itemLabels.join(', ')}. It changes or removes only what it added.`,
    },
    {
      icon: 'download-outline',
      title: `Importing from ${healthStoreName}`,
      text: 'Barefoot reads weight and body fat there, past entries included, only when you start an import. What you import becomes that member’s readings: they are stored in your account and, if you share the member, friends see them like any others.',
    },
    {
      icon: 'pulse-outline',
      title: 'Google Health',
      text: 'If you switch it on, one member’s weight and body fat go to Google Health through Barefoot’s server, to keep their health record up to date. Google’s permission is kept on this phone; the server uses it and doesn’t store it. Barefoot can see only what it added and your Google Health user ID.',
    },
    {
      icon: 'document-text-outline',
      title: 'PDF report',
      text: 'A report holds one member’s name, sex, birth date, height, goal and results, and their notes if you include them. It is made on this phone, and goes only where you send it.',
    },
    {
      icon: 'construct-outline',
      title: 'Connection report',
      text: 'Scale check can share recent Bluetooth times, states and errors, the app and system versions, and the model, signal and last four ID characters of Etekcity devices nearby. It holds no name, weight or impedance, and goes only where you send it.',
    },
  ];
}

export const CHOICE_TOPICS: Topic[] = [
  {
    icon: 'toggle-outline',
    title: 'Stop sharing',
    text: 'Remove a friend, stop sharing a member or switch a health app off at any time.',
  },
  {
    icon: 'share-outline',
    title: 'Take your readings with you',
    text: 'Export readings, in Settings, gives you a spreadsheet file.',
  },
  {
    icon: 'trash-outline',
    title: 'Delete them',
    text: 'Deleting a reading or a member removes their values from your account and your phones, and what Barefoot added to the health apps that it still has access to. Deleting your account erases it from the server and this phone. Your other phones keep their copy until you erase it there, and so do health apps.',
  },
];

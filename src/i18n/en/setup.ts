export const setup = {
  signIn: {
    promise: 'Someone will know',
    pitch: 'File a float plan. If you are not back in time, your contacts are told where to look.',
    email: 'E-mail address',
    emailHint: 'We send you a code. There is no password.',
    sendCode: 'Send code',
    haveCode: 'I already have a code',
    codeSent: 'Enter the code that we sent to {{email}}. It lasts {{minutes}} minutes.',
    code: '6-digit code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    otherEmail: 'Use another address',
    again: 'Sign in again',
    lostTitle: 'You have been signed out',
    lostBody: 'Nothing on this phone is lost, but nothing gets through until you sign in.',
  },
  welcome: {
    heading: 'How it works',
    file: {
      title: 'File before you lose signal',
      detail: 'Your contacts get your plan and your boat’s description by text.',
    },
    end: {
      title: 'End the trip when you are back',
      detail: 'We remind you at your return time, and again 15 minutes later.',
    },
    alert: {
      title: '30 minutes late? We alert your contacts',
      detail: 'They get your last position and what to do, even if your phone is dead.',
    },
    notRescue: {
      title: 'We alert your contacts, not rescue services',
      body: 'It is your contacts who call for help. In danger, use VHF channel 16 or call the emergency number.',
    },
    start: 'Get started',
    steps: {
      profile: 'About you',
      watercraft: 'Your watercraft',
      contacts: 'Your contacts',
      permissions: 'Permissions',
    },
  },
  checklist: {
    title: 'Before your first plan',
    profile: {
      todo: 'Fill in your profile',
      why: 'So contacts know who to call',
      done: 'Profile saved',
    },
    watercraft: {
      todo: 'Add a watercraft',
      why: 'So searchers know what to look for',
      done: 'Watercraft added',
    },
    contacts: {
      todo: 'Add a contact',
      why: 'Someone with texts on, to raise the alarm',
      done: 'Contact added',
    },
  },
  profile: {
    title: 'Profile',
    fullName: 'Full name',
    phone: 'Your mobile number',
    phoneHint: 'If you are late, contacts call this first.',
    email: 'E-mail address',
    address: 'Home address',
    addressHint: 'Never shown in texts or on the trip page.',
    save: 'Save profile',
  },
  permissions: {
    title: 'Permissions',
    allowed: 'Allowed',
    openSettings: 'Open Settings',
    allow: {
      location: 'Allow location',
      notifications: 'Allow notifications',
      contacts: 'Allow contacts',
      bluetooth: 'Allow Bluetooth',
    },
    location: {
      title: 'Location',
      why: 'During a trip, Due Ashore records your position every 10 minutes and shares it with your contacts, even when the app is closed. Choose “Always”.',
      denied: {
        title: 'No tracking',
        body: 'Location is off. A plan still works, but contacts will not see where you have been.',
      },
      limited: {
        title: 'Tracking can stop',
        body: 'Unless location is on, and set to “Always” and “Precise”, tracking can stop in the background or be far out. Change it in Settings.',
      },
    },
    notifications: {
      title: 'Notifications',
      why: 'Two reminders to end your trip, so that nobody is alarmed while you are safe. They work with no signal.',
      denied: {
        title: 'No reminders on this phone',
        body: 'Notifications are off. Contacts are still alerted if you forget to end your trip.',
      },
      limited: {
        title: 'Reminders may be late',
        body: 'Allow “Alarms & reminders” in Settings to get them on time.',
      },
    },
  },
  settings: {
    title: 'Settings',
    saved_zero: 'None yet',
    saved_one: '1 saved',
    saved_other: '{{count}} saved',
    units: 'Units',
    metric: 'Metres and kilometres',
    imperial: 'Feet and miles',
    privacy: 'Privacy',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutBody: 'This clears Due Ashore from this phone. Your account stays.',
    signOutArmed:
      'Signing out does not end your trip. The alert stays armed, while tracking and reminders on this phone stop.',
    signOutUnsent: 'A plan, change or position that has not got through yet will be lost.',
    delete: 'Delete account',
    deleteTitle: 'Delete your account?',
    deleteBody:
      'This removes your profile, watercraft, contacts and every trip, here and on the server. It cannot be undone.',
  },
};

export const account = {
  guest: {
    title: 'You’re listening as a guest',
    body: 'Sign in to write reviews, publish your own walks and keep your favourites on any phone.',
  },
  sections: {
    settings: 'Settings',
    museums: 'For museums',
    about: 'Privacy and legal',
    account: 'Your account',
  },
  version: 'Cobbletale {{version}}',
  autoPlay: 'Auto-play on arrival',
  followDevice: 'Same as this phone',
  language: 'Language',
  units: {
    title: 'Distances',
    metric: 'Kilometres',
    imperial: 'Miles',
  },
  diagnostics: {
    label: 'Share anonymous diagnostics',
    hint: 'Crashes and play counts only',
  },
  permissions: {
    title: 'Permissions',
    intro:
      'Each one is optional. You can always choose stops by hand and import audio instead of recording.',
    allow: 'Allow',
    allowNamed: 'Allow: {{name}}',
    names: {
      location: 'Location',
      microphone: 'Microphone',
      notifications: 'Notifications',
    },
    purposes: {
      location: 'Finds what’s near you and offers each story as you arrive.',
      microphone: 'Records your voice when you create a stop.',
      notifications: 'Tells you that you’ve reached a stop while the screen is off.',
    },
    states: {
      granted: 'Allowed',
      undetermined: 'Not allowed yet',
      denied: 'Not allowed',
      approximate: 'Approximate only: stops need precise location',
      services_off: 'Switched off on this phone',
    },
  },
  profile: {
    title: 'Profile',
    edit: 'Edit profile',
    addPhoto: 'Add a photo',
    changePhoto: 'Change photo',
    removePhoto: 'Remove photo',
    emailHint: 'Your e-mail is never shown to others.',
    saved: 'Profile saved',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    body: 'Downloads stay on this phone. Your drafts, progress and anything not yet sent come back when you sign in here again.',
  },
  deletion: {
    title: 'Delete account',
    warning: 'This can’t be undone',
    warningBody:
      'Your profile, photo, reviews, favourites, progress and drafts are erased, and every device is signed out.',
    question: 'Experiences you published',
    choiceRequired: 'Choose what happens to your experiences.',
    choices: {
      delete: 'Delete them',
      unpublish: 'Unpublish them',
    },
    choiceHints: {
      delete: 'With their audio and photos.',
      unpublish: 'Removed from Explore and stored without your name.',
    },
    downloadsNote: 'Copies already downloaded keep playing.',
    action: 'Delete my account',
    done: 'Your account has been deleted',
  },
  emailChange: {
    title: 'Correct your e-mail',
    hint: 'Not verified yet. Tap to correct a mistake.',
    intro: 'We’ll send a new link to this address. Earlier links stop working.',
    action: 'Save and send link',
  },
  institution: {
    title: 'Institution',
    request: 'Request an institution profile',
    requestHint: 'Make official audioguides for free',
    intro:
      'Work for a museum or an exhibition? Once a moderator verifies it, your guides can carry its name and the Official badge, at no charge.',
    name: 'Institution name',
    city: 'City',
    evidence: 'Website, or how we can check',
    evidenceHint:
      'A staff page or the front desk’s number helps. Moderators also see your e-mail’s domain, never the address.',
    kind: 'Kind',
    kinds: {
      museum: 'Museum',
      exhibition: 'Exhibition',
    },
    send: 'Send request',
    createGuide: 'Create a guide',
    states: {
      waiting: 'Waiting for a moderator',
      verified: 'Verified',
      declined: 'Request declined',
    },
    stateBodies: {
      waiting:
        'The decision will appear here. You can build your guide meanwhile, and mark it Official later.',
      verified:
        'Turn on Official in the Details of a new or earlier guide, then publish it. Listeners will see your institution’s name.',
      declined: 'A moderator couldn’t verify it. Add a way to check it, and ask again.',
    },
  },
  unsaved: {
    title: 'Leave without finishing?',
    body: 'What you entered here will be lost.',
    leave: 'Leave',
    stay: 'Keep editing',
  },
  crash: {
    title: 'Something went wrong',
    body: 'This screen stopped working. Your progress, downloads and drafts are still on this phone.',
  },
};

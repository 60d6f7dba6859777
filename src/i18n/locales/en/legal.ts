export const legal = {
  privacy: {
    title: 'Privacy',
    intro:
      'You can browse, download and listen without an account. Cobbletale shows no adverts and uses no outside analytics service.',
    sections: {
      linked: {
        title: 'Linked to you',
        body: 'With an account, our server holds your e-mail address, display name, photo, language, an account identifier, and hashes of your password and sessions. It also records which reviews, experiences, uploads, favourites, listening progress, reports and institution requests are yours.\n\nOthers see your display name and photo beside what you publish, which also carries your account identifier. They never see your e-mail address. If you request an institution profile, moderators see the domain of that address, the part after the @. We use the address only to sign you in and to send verification and password links and moderators’ decisions.',
      },
      unlinked: {
        title: 'Not linked to you',
        body: 'Audio files, photos and their web addresses carry no user identifier. Position, camera details and audio tags are removed on upload.\n\nDiagnostics are plain counts: an experience started, a stop heard, an experience finished. Creators see the totals. A crash report holds the kind of error, names from our own code, the app version and the platform, and is kept for 90 days. Neither has a user or device identifier, a position or anything you typed. You can turn diagnostics off in Account.\n\nOur server also counts how often each stop’s web page is opened. It sets no cookie and keeps nothing about the visitor.',
      },
      location: {
        title: 'Your location',
        body: 'Arrival at a stop is worked out on your phone. To list what is nearby, searches send your position or the map area to our server, which neither stores nor logs it. Its logs hold no e-mail or network address either; to limit abuse it keeps hashed ones for about an hour.\n\nThe map is drawn by Google Maps, which receives the area shown and technical data about your phone under Google’s own privacy policy.',
      },
      phone: {
        title: 'On your phone',
        body: 'Downloads, drafts, settings, progress and anything waiting to be sent are stored on this phone. A guest’s favourites and progress join the account that signs in next.',
      },
      deletion: {
        title: 'Deleting your data',
        body: 'Delete account, in Account, erases your profile, photo, sessions, reviews, favourites, progress and drafts at once. You choose whether your experiences are deleted, or unpublished and stored without your name. Files that nothing uses any more leave our server after about a week. Copies that listeners downloaded stay on their phones.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    intro:
      'Cobbletale is free for listeners, creators and museums. Using it means that you accept these terms.',
    sections: {
      safety: {
        title: 'Walk safely',
        body: 'Watch the traffic, respect private property and follow local signs before any directions in the app. Experiences are made by their creators and are not checked before they are published, so they can be wrong or out of date.',
      },
      content: {
        title: 'What you publish',
        body: 'Your recordings, photos and words stay yours. By publishing them you let Cobbletale store and show them, and let anyone play, download and link to them. You can unpublish or delete them at any time; copies already downloaded keep playing.',
      },
      rules: {
        title: 'Community rules',
        body: 'Publish only what you made or have permission to use. Nothing misleading, dangerous, hateful, abusive or explicit, and no spam. Review honestly, and never your own work. Ask for an institution profile only if you may speak for that institution.',
      },
      moderation: {
        title: 'Moderation',
        body: 'Anyone signed in can report an experience or a review. A moderator may hide what breaks the rules. Its author sees that it is hidden and why, and only a moderator can restore it. The author of a hidden experience can correct it and ask for another look.',
      },
    },
  },
  credits: {
    title: 'Credits',
    intro: 'Cobbletale is built on the work of these projects.',
    sources: {
      googleMaps: 'The map on phones. Map data © Google and its providers.',
      openStreetMap:
        'Streets in the browser preview. © OpenStreetMap contributors, Open Database License.',
      geoNames: 'City names and positions in place search, indexed from geonames.org. CC BY 4.0.',
      figtree: 'The typeface. © The Figtree Project Authors, SIL Open Font License 1.1.',
      feather: 'The icons. © Cole Bemis, MIT License.',
    },
  },
};

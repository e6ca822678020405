export default {
  input: {
    birthYear: 'Type the year in full, such as 1944.',
    bornLater: '{{birthYear}} is still to come. Check the year of birth.',
  },
  refusal: {
    codeForSenior:
      'This code is only for {{name}}’s own account. To help {{name}}, ask for a code from “Invite a family member”.',
    twoProfiles:
      'You already have a profile with entries in it. Choose which of the two to keep.',
    profileInUse:
      '{{name}} has an account of their own, so this profile cannot be deleted from here. You can leave the care circle.',
    cannotQueueRemoval:
      '{{displayName}} was not removed. Update the app, and remove them again.',
  },
  // `name` is who did it, and `senior` is whose circle it is.
  circleNews: {
    seniorJoined: {
      title: '{{name}} has joined as {{senior}}',
      body: '{{name}} can now see and change everything about {{senior}}, and gets the reminders. If that is the wrong person, remove them under Care, then Care circle.',
    },
    keptOwn: {
      title: '{{name}} kept their own profile',
      body: '{{name}} already had a profile, and you are now in its care circle. Doses taken there still show as due in your profile for {{senior}}. Add any medicine that is missing from theirs, then delete yours under Care, then Care circle.',
    },
    seniorLeft: {
      title: '{{senior}}’s own phone no longer gives reminders',
      body: 'The account that had joined as {{senior}} has left the care circle, or was removed or deleted. The profile stays, and you still get its alerts.',
    },
    removed: {
      title: 'You are no longer in {{senior}}’s care circle',
      body: '{{name}} removed you. You will get no more reminders or alerts about {{senior}}.',
    },
    accountDeleted: {
      title: '{{senior}}’s account was deleted',
      body: 'The profile went with it. You will get no more alerts about {{senior}}, even if a dose is missed.',
    },
    profileDeleted: {
      title: '{{senior}}’s profile was deleted',
      body: '{{name}} deleted it. You will get no more alerts about {{senior}}, even if a dose is missed.',
    },
    profileReplaced: {
      title: '{{senior}} has moved to another profile',
      body: 'The one that you followed was deleted. Unless you are also in the new care circle, you will get no more alerts about {{senior}}: ask them for an invitation code.',
    },
  },
};

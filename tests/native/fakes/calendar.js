import {Platform} from 'react-native';

// expo-calendar's object API, over a phone with a read-only and a writable calendar.

export const calendar = {events: new Map(), isWilling: true};

const withMethods = id => ({
  id,
  update: async details => void Object.assign(calendar.events.get(id), details),
  delete: async () => void calendar.events.delete(id),
});

const personal = {
  allowsModifications: true,
  async createEvent(details) {
    const id = `event${calendar.events.size}`;
    calendar.events.set(id, {...details});
    return withMethods(id);
  },
};

calendar.module = {
  requestCalendarPermissions: async () => ({granted: calendar.isWilling}),
  getCalendars: async () => [
    {allowsModifications: false, isPrimary: true},
    personal,
  ],
  getDefaultCalendarSync() {
    if (Platform.OS !== 'ios')
      throw new Error('Not available on this platform');
    return personal;
  },
  ExpoCalendarEvent: {
    async get(id) {
      if (!calendar.events.has(id)) throw new Error('Event not found');
      return withMethods(id);
    },
  },
};

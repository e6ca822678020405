// expo-calendar's native module, over a phone with a read-only and a writable
// calendar. The library's own JavaScript runs on top of it.

export const calendar = {events: new Map(), isWilling: true};

let lastId = 0;

class ExpoCalendarEvent {
  async update(details) {
    Object.assign(calendar.events.get(this.id), details);
  }
  async delete() {
    calendar.events.delete(this.id);
  }
}

class ExpoCalendar {
  async createEvent(details) {
    if (!this.allowsModifications) throw new Error('The calendar is read-only');
    const id = `event${++lastId}`;
    calendar.events.set(id, {...details});
    return {id};
  }
}

calendar.module = {
  ExpoCalendar,
  ExpoCalendarEvent,
  ExpoCalendarAttendee: class {},
  ExpoCalendarReminder: class {},
  requestCalendarPermissions: async () => ({granted: calendar.isWilling}),
  getCalendars: async () => [
    {allowsModifications: false, isPrimary: true},
    {allowsModifications: true},
  ],
  getDefaultCalendarSync: () => ({allowsModifications: true}),
  async getEventById(id) {
    if (!calendar.events.has(id)) throw new Error('Event not found');
    return {id};
  },
};

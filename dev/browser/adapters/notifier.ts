import type {Notifier} from '../../../services/ports';
import {device} from '../device';

/** Shows nothing: the side panel lists what a phone would have scheduled. */
export const notifier: Notifier = {
  permission: async () => device.read().notifications,

  async requestPermission() {
    if (device.read().notifications === 'unasked') {
      device.change({notifications: 'granted'});
    }
    return device.read().notifications;
  },

  replaceAll: async reminders => device.change({reminders}),
  cancelAll: async () => device.change({reminders: []}),
};

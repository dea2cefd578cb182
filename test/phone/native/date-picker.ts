import { device } from '../device';

/** Android's dialog. On iOS the calendar is a view. */
export default {
  open: async () => ({ action: 'dateSetAction', timestamp: device.nextDay, utcOffset: 0 }),
};

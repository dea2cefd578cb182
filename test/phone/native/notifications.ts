import { device } from '../device';

export const getPermissionsAsync = async () => ({ granted: true, canAskAgain: false });
export const requestPermissionsAsync = getPermissionsAsync;
export const scheduleNotificationAsync = async ({ content }) => void device.notices.push(content);
export const dismissAllNotificationsAsync = async () => void device.notices.splice(0);
export const getLastNotificationResponse = () => null;
export const addNotificationResponseReceivedListener = () => ({ remove() {} });
export function setNotificationHandler() {}

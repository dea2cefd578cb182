import { device } from '../device';

export default {
  configure() {},
  addEventListener(listener) {
    const tell = () => listener({ isConnected: !device.radio.signal.aborted });
    device.networkListeners.add(tell);
    setImmediate(tell);
    return () => device.networkListeners.delete(tell);
  },
};

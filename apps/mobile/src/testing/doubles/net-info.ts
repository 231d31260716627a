type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();
let isConnected = true;

/** What NetInfo believes, which need not be whether the server answers. */
export const network = {
  report(connected: boolean) {
    isConnected = connected;
    listeners.forEach((listener) => listener({ isConnected }));
  },
  reset() {
    isConnected = true;
  },
};

export default {
  // As in the library, configuring drops the listeners so far.
  configure: jest.fn(() => listeners.clear()),
  addEventListener(listener: Listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};

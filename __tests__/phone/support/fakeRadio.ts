const listeners = new Set();
const announce = () => listeners.forEach((listener) => listener({ isConnected: radio.on }));

export const radio = {
  on: true,
  /** Every request that left the phone. */
  sent: [],
  reset: () => Object.assign(radio, { on: true, sent: [] }),
  /** netinfo can miss a change, and then repeats its last event until it is asked to refresh. */
  switch(on, { unnoticed = false } = {}) {
    radio.on = on;
    if (!unnoticed) announce();
  },
  carries(url, headers) {
    if (radio.on) radio.sent.push({ url, token: headers?.Authorization });
    return radio.on;
  },
};

export const netInfo = {
  configure: () => undefined,
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected: radio.on });
    return () => listeners.delete(listener);
  },
  refresh: async () => announce(),
};

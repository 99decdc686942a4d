import { postJson } from './postJson.js';

/** The SMS interface: `sendCode(phone, code)` resolves once the text is accepted for delivery. */
export const createSmsGateway = (address) => ({
  sendCode: async (phone, code) => {
    const text = `${code} is your Pakka code. Never share it with anyone.`;
    await postJson(address, { phone, code, text });
  },
});

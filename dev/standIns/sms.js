export const createSmsStandIn = () => {
  const texts = [];

  return {
    texts,
    sendCode: async (phone, code) => {
      texts.push({ phone, code });
    },
    lastCodeFor: (phone) => texts.findLast((text) => text.phone === phone)?.code,
  };
};

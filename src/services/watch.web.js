export const watch = {
  send: async () => 'unavailable',
  onLinkChange: () => () => {},
};

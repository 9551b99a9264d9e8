/**
 * The one-time purchase. The app stores charge for the download itself, so whoever
 * has the app owns it. A version that talks to a store keeps these calls: `isUnlocked`
 * gives the last known state, and the other two reject with the store's own message.
 */
export const entitlement = {
  isUnlocked: () => true,
  purchase: async () => {},
  restore: async () => {},
};

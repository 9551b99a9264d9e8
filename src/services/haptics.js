const play = kind => () =>
  require('react-native-haptic-feedback').trigger(kind);

export const haptics = {
  select: play('selection'),
  land: play('impactMedium'),
  reveal: play('notificationSuccess'),
};

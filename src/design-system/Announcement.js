import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

/** Has screen readers say `text` when it appears or changes; `children` show it. */
export function Announcement({ text, urgent, ...props }) {
  // Phones speak on request. Browsers ignore this call and go by the role.
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return <View role={urgent ? 'alert' : 'status'} {...props} />;
}

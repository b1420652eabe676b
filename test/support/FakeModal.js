import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, View } from 'react-native';

/** Sends the events of the native modal, which React Native's own mock leaves out. */
export function FakeModal({ visible, onShow, onDismiss, onRequestClose, children }) {
  const wasVisibleRef = useRef(false);
  const sendVisibilityEvent = useEffectEvent(() => {
    if (visible) {
      onShow?.();
    } else if (wasVisibleRef.current && Platform.OS === 'ios') {
      onDismiss?.();
    }
    wasVisibleRef.current = visible;
  });
  useEffect(() => {
    sendVisibilityEvent();
  }, [visible]);

  return (
    visible && (
      <View testID="modal" onRequestClose={onRequestClose}>
        {children}
      </View>
    )
  );
}

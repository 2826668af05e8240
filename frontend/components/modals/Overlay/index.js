import { Modal } from 'react-native';

/** A see-through layer over the whole screen, system bars included. Back and Escape call `onClose`. */
export default function Overlay({ label, onClose, ...modal }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={() => onClose()}
      {...modal}
    />
  );
}

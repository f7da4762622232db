// iOS won't present a modal while another is leaving, and one that closes along with a modal over it
// stays up, empty, and blocks the app. So only one is ever presented, and those within it are views.
import { createContext, useContext, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { useModalTurn } from '../context/OverlayContext';

const SetInnerContext = createContext(null);

function Outermost({ children, ...modal }) {
  const [inner, setInner] = useState({});
  return (
    <Modal {...modal} visible={useModalTurn()}>
      <SetInnerContext value={setInner}>
        {children}
        {Object.entries(inner).map(([id, content], i, all) => (
          <View key={id} aria-modal={i === all.length - 1} style={StyleSheet.absoluteFill}>
            {content}
          </View>
        ))}
      </SetInnerContext>
    </Modal>
  );
}

function Inner({ children }) {
  const id = useId();
  const setInner = useContext(SetInnerContext);
  useLayoutEffect(() => setInner((all) => ({ ...all, [id]: children })), [children, id, setInner]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setInner(({ [id]: gone, ...others }) => others);
  }, [id, setInner]);
  return null;
}

export default function IosLayer(props) {
  return useContext(SetInnerContext) ? <Inner {...props} /> : <Outermost {...props} />;
}

// iOS won't present a modal while another is leaving, and one that closes along with a modal over it
// stays up, empty, and blocks the app. So only one is ever presented, and those within it are views.
import { createContext, useContext, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { useModalTurn } from '../context/OverlayContext';

const SetNestedLayersContext = createContext(null);

function RootLayer({ children, onRequestClose, ...modalProps }) {
  const [nestedLayers, setNestedLayers] = useState({});
  const layers = Object.entries({ root: { children, onRequestClose }, ...nestedLayers });
  return (
    <Modal {...modalProps} visible={useModalTurn()}>
      <SetNestedLayersContext value={setNestedLayers}>
        {layers.map(([id, layer], index) => (
          <View
            key={id}
            collapsable={false}
            accessibilityViewIsModal={index === layers.length - 1}
            onAccessibilityEscape={layer.onRequestClose}
            style={StyleSheet.absoluteFill}
          >
            {layer.children}
          </View>
        ))}
      </SetNestedLayersContext>
    </Modal>
  );
}

function NestedLayer({ children, onRequestClose }) {
  const id = useId();
  const setNestedLayers = useContext(SetNestedLayersContext);
  useLayoutEffect(() => {
    setNestedLayers((layers) => ({ ...layers, [id]: { children, onRequestClose } }));
  }, [children, id, onRequestClose, setNestedLayers]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setNestedLayers(({ [id]: removedLayer, ...otherLayers }) => otherLayers);
  }, [id, setNestedLayers]);
  return null;
}

export default function IosLayer(props) {
  return useContext(SetNestedLayersContext) ? <NestedLayer {...props} /> : <RootLayer {...props} />;
}

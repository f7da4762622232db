import { useOverlayHost } from '../context/OverlayContext';
import Dialog from './Dialog';
import Toast from './Toast';

export default function OverlayHost({ overSheet }) {
  const { toast, dialog } = useOverlayHost();
  return (
    <>
      {toast && <Toast toast={toast} atTop={overSheet || toast.atTop} />}
      {dialog && <Dialog {...dialog} />}
    </>
  );
}

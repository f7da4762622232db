import { createContext, useContext, useEffect, useId, useMemo, useState } from 'react';

const StateContext = createContext(null);
const ControlsContext = createContext(null);

// An unmounted Modal never reports that it has gone. With no animation, it takes a frame or two.
const MODAL_LEAVING_MS = 120;

const timeToRead = ({ message, action }) => 2500 + message.length * 45 + (action ? 4000 : 0);

export function OverlayProvider({ children }) {
  const [toast, showToast] = useState(null);
  const [dialog, setDialog] = useState(null);
  const [hosts, setHosts] = useState([]);
  const [modals, setModals] = useState([]);

  useEffect(() => {
    const timer = toast && setTimeout(() => showToast(null), timeToRead(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  const controls = useMemo(() => {
    const confirm = (question) =>
      new Promise((resolve) => {
        function answer(agreed) {
          setDialog(null);
          resolve(agreed);
        }
        setDialog({ ...question, answer });
      });
    return { showToast, confirm, setHosts, setModals };
  }, []);

  return (
    <ControlsContext value={controls}>
      <StateContext value={{ toast, dialog, hosts, modals }}>{children}</StateContext>
    </ControlsContext>
  );
}

/** `toast({ message, tone?: 'good' | 'info' | 'warning' | 'danger', action?: { label, onPress }, atTop? })` */
export const useToast = () => useContext(ControlsContext).showToast;

/** `await confirm({ title, message, yes, no?, danger?, icon? })` is true when the user agrees. */
export const useConfirm = () => useContext(ControlsContext).confirm;

/** True while no toast, question or sheet is over the screen. */
export function useIsUncovered() {
  const { toast, dialog, hosts } = useContext(StateContext);
  return !toast && !dialog && hosts.length <= 1;
}

/** A sheet covers everything under it, so only the newest host is given anything to show. */
export function useOverlayHost() {
  const id = useId();
  const { setHosts } = useContext(ControlsContext);
  const { hosts, toast, dialog } = useContext(StateContext);

  useEffect(() => {
    setHosts((others) => [...others, id]);
    return () => setHosts((all) => all.filter((host) => host !== id));
  }, [id, setHosts]);

  return hosts.at(-1) === id ? { toast, dialog } : {};
}

/** True once every modal that asked before this one has left the screen. */
export function useModalTurn() {
  const id = useId();
  const { setModals } = useContext(ControlsContext);

  useEffect(() => {
    const place = { id };
    const leave = () => setModals((all) => all.filter((other) => other !== place));
    setModals((others) => [...others, place]);
    return () => void setTimeout(leave, MODAL_LEAVING_MS);
  }, [id, setModals]);

  return useContext(StateContext).modals[0]?.id === id;
}

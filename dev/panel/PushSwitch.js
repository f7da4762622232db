import { useEffect, useState } from 'react';
import SwitchRow from '../../components/SwitchRow';
import { pretendSystem } from '../standIns/notifier';

export default function PushSwitch() {
  const [permission, setPermission] = useState('granted');
  useEffect(() => void pretendSystem.permission().then(setPermission), []);

  function allow(allowed) {
    const next = allowed ? 'granted' : 'denied';
    setPermission(next);
    pretendSystem.setPermission(next);
  }

  return (
    <SwitchRow
      icon="notifications"
      title="Allow notifications"
      detail="The phone's own permission"
      value={permission === 'granted'}
      onChange={allow}
    />
  );
}

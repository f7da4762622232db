import { useSyncExternalStore } from 'react';
import ListCard from '../../components/ListCard';
import SwitchRow from '../../components/SwitchRow';

export default function AirplaneSwitch({ airplaneMode: { isOn, set, subscribe } }) {
  return (
    <ListCard>
      <SwitchRow
        icon="airplane"
        title="Airplane mode"
        detail="Stays on through a reload"
        value={useSyncExternalStore(subscribe, isOn)}
        onChange={set}
      />
    </ListCard>
  );
}

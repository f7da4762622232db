import { areaOf, CITY_PINCODES } from '#domain/catalog/pincodeDirectory';
import { pincodesInWords } from '#domain/catalog/serviceArea';
import Button from '../../../components/Button';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import { useToast } from '../../../context/OverlayContext';
import { useAddPincodes, useRemovePincodes, useSettings } from '../../../hooks/useSettings';
import AreaList from './AreaList';
import Coverage from './Coverage';
import PincodeForm from './PincodeForm';
import ServiceAreaSkeleton from './ServiceAreaSkeleton';

export default function ServiceAreaScreen() {
  const toast = useToast();
  const adding = useAddPincodes();
  const removing = useRemovePincodes();

  const tellAdded = (_result, { pincodes }) =>
    toast({ tone: 'good', message: `You now deliver to ${pincodesInWords(pincodes)}` });
  const add = (pincodes) => adding.run({ pincodes }, { onDone: tellAdded });

  function remove(pincodes) {
    const message = `Removed ${pincodesInWords(pincodes)}. Addresses already saved there still get their bowls.`;
    const undo = { label: 'Undo', onPress: () => add(pincodes) };
    removing.run({ pincodes }, { onDone: () => toast({ tone: 'info', message, action: undo }) });
  }

  function renderArea(serviceArea) {
    const areas = serviceArea?.areas ?? [];
    const served = areas.map(({ pincode }) => pincode);
    const rest = CITY_PINCODES.filter((pincode) => !served.includes(pincode));
    const addAll = (
      <Button
        compact
        needsConnection
        kind="soft"
        label={`Add all ${rest.length}`}
        busy={adding.pending}
        onPress={() => add(rest)}
      />
    );
    return (
      <>
        <Coverage served={served} />
        <PincodeForm served={served} onAdded={tellAdded} />
        <AreaList
          title="You deliver to"
          areas={areas}
          tone="good"
          verb="Remove"
          icon="remove"
          color="danger"
          onPress={remove}
        />
        <AreaList
          title="Not served yet"
          aside={rest.length > 1 && addAll}
          areas={rest.map(areaOf)}
          tone="neutral"
          verb="Add"
          icon="add"
          color="link"
          onPress={add}
        />
      </>
    );
  }

  return (
    <Screen title="Service area" buttonUnderField>
      <Loaded queries={[useSettings('serviceArea')]} skeleton={<ServiceAreaSkeleton />}>
        {renderArea}
      </Loaded>
    </Screen>
  );
}

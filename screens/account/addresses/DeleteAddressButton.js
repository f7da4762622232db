import { useState } from 'react';
import { streetInWords } from '#domain/accounts/address';
import Button from '../../../components/Button';
import { useConfirm, useToast } from '../../../context/OverlayContext';
import { useDeleteAddress } from '../../../hooks/useAddresses';
import ReplacementSheet from './ReplacementSheet';

export default function DeleteAddressButton({ address, others }) {
  const confirm = useConfirm();
  const toast = useToast();
  const deletion = useDeleteAddress();
  const [inUse, setInUse] = useState(false);

  const remove = (replacementId) =>
    deletion.run(
      { addressId: address.id, replacementId },
      {
        onDone: () => toast({ tone: 'good', message: `${address.label} deleted` }),
        onProblem({ reason }) {
          if (reason === 'in-use') setInUse(true);
          return reason === 'in-use';
        },
      },
    );

  async function ask() {
    const agreed = await confirm({
      title: `Delete ${address.label}?`,
      message: streetInWords(address),
      icon: 'trash',
      yes: 'Delete address',
      no: 'Keep it',
      danger: true,
    });
    if (agreed) remove();
  }

  return (
    <>
      <Button
        compact
        needsConnection
        kind="quiet"
        label="Delete"
        busy={deletion.pending}
        onPress={ask}
      />
      {inUse && (
        <ReplacementSheet
          address={address}
          others={others}
          busy={deletion.pending}
          onChoose={remove}
          onClose={() => setInUse(false)}
        />
      )}
    </>
  );
}

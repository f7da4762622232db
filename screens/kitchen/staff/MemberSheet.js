import { useState } from 'react';
import { dropsFateInWords, STAFF_ROLES, staffNameOf } from '#domain/accounts/staff';
import { firstNameOf } from '#domain/wording';
import Button from '../../../components/Button';
import CallCard from '../../../components/CallCard';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import { useAccount } from '../../../context/AccountContext';
import { useConfirm, useToast } from '../../../context/OverlayContext';
import { useGrantRole, useRemoveRole } from '../../../hooks/useStaff';
import RoleChoice from './RoleChoice';

const LOCKED_OUT =
  "You'll leave these screens at once, and only another operator can let you back in.";

export default function MemberSheet({ member, onClose }) {
  const toast = useToast();
  const confirm = useConfirm();
  const grant = useGrantRole();
  const remove = useRemoveRole();
  const [role, setRole] = useState(member.role);
  const isSelf = useAccount().uid === member.id;
  const dropsFate = member.drops && dropsFateInWords(member.drops);

  function onDone({ message }) {
    onClose();
    toast({ tone: 'good', message });
  }

  async function changeRole() {
    const question = {
      title: 'Become a rider?',
      message: LOCKED_OUT,
      yes: 'Become a rider',
      danger: true,
    };
    if (!isSelf || (await confirm(question))) grant.run({ phone: member.phone, role }, { onDone });
  }

  async function askAndRemove() {
    const agreed = await confirm({
      title: `Remove ${isSelf ? 'yourself' : staffNameOf(member)}?`,
      message: isSelf
        ? LOCKED_OUT
        : 'They lose the staff screens at once, and can still use Katori as a customer.',
      yes: 'Remove',
      icon: 'person-remove',
      danger: true,
    });
    if (agreed) remove.run(member.id, { onDone });
  }

  const footer =
    role === member.role ? (
      <Button
        needsConnection
        kind="danger"
        label="Remove from staff"
        busy={remove.pending}
        onPress={askAndRemove}
      />
    ) : (
      <Button needsConnection label="Change role" busy={grant.pending} onPress={changeRole} />
    );

  return (
    <Sheet
      title={staffNameOf(member)}
      subtitle={STAFF_ROLES[member.role].title}
      footer={footer}
      onClose={onClose}
    >
      {!isSelf && <CallCard who={firstNameOf(member.name ?? 'them')} phone={member.phone} />}
      <RoleChoice value={role} onChange={setRole} />
      {Boolean(dropsFate) && (
        <Notice tone="warning" icon="bicycle" title="If they stop riding now" message={dropsFate} />
      )}
    </Sheet>
  );
}

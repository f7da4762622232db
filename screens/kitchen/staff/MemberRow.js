import { phoneInWords } from '#domain/accounts/phone';
import { staffNameOf } from '#domain/accounts/staff';
import { counted } from '#domain/wording';
import Avatar from '../../../components/Avatar';
import IconDisc from '../../../components/IconDisc';
import ListRow from '../../../components/ListRow';
import { useAccount } from '../../../context/AccountContext';

function badgeOf({ id, standing, drops }, uid) {
  if (id === uid) return { label: 'You' };
  if (standing === 'leaving') return { label: 'Leaving', tone: 'danger' };
  if (drops?.out > 0) return { label: `${drops.out} out`, icon: 'bicycle', tone: 'good' };
  return drops?.waiting > 0 && { label: counted(drops.waiting, 'drop'), tone: 'good' };
}

export default function MemberRow({ member, onPress }) {
  const badge = badgeOf(member, useAccount().uid);
  const who =
    member.standing === 'invited'
      ? {
          leading: <IconDisc name="hourglass-outline" tone="warning" />,
          detail: "Hasn't signed in yet",
        }
      : { leading: <Avatar name={member.name} />, detail: phoneInWords(member.phone ?? '') };
  return <ListRow title={staffNameOf(member)} badge={badge} onPress={onPress} {...who} />;
}

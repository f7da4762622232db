import { STAFF_ROLES } from '#domain/accounts/staff';
import OptionList from '../../../components/OptionList';

const OPTIONS = Object.entries({ rider: 'bicycle', kitchen: 'restaurant' }).map(([role, icon]) => ({
  value: role,
  icon,
  title: STAFF_ROLES[role].title,
  detail: STAFF_ROLES[role].can,
}));

export default function RoleChoice({ value, onChange }) {
  return <OptionList label="Role" options={OPTIONS} value={value} onChange={onChange} />;
}

import { useState } from 'react';
import { STAFF_ROLES } from '#domain/accounts/staff';
import Button from '../../../components/Button';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import ShelfScreen from '../../../components/ShelfScreen';
import { useStaff } from '../../../hooks/useStaff';
import AddStaffSheet from './AddStaffSheet';
import MemberRow from './MemberRow';
import MemberSheet from './MemberSheet';
import StaffSkeleton from './StaffSkeleton';
import TeamSummary from './TeamSummary';

export default function StaffScreen({ navigation }) {
  const [adding, setAdding] = useState(false);
  const [opened, setOpened] = useState(null);

  const renderRoles = (staff) =>
    Object.entries(STAFF_ROLES).map(([role, { title, can }]) => {
      const members = staff.filter((member) => member.role === role);
      return (
        <Section key={role} title={`${title}s`} aside={can}>
          <ListCard>
            {members.map((member) => (
              <MemberRow key={member.id} member={member} onPress={() => setOpened(member)} />
            ))}
            {!members.length && (
              <ListRow
                icon="bicycle"
                title="No riders yet"
                detail="Nothing can go out without one"
                onPress={() => setAdding(true)}
              />
            )}
          </ListCard>
        </Section>
      );
    });

  return (
    <>
      <ShelfScreen
        title="Staff"
        aside={
          <Button
            compact
            kind="outline"
            icon="pulse"
            label="Activity"
            onPress={() => navigation.navigate('StaffActivity')}
          />
        }
        query={useStaff()}
        skeleton={<StaffSkeleton />}
        add={{ label: 'Add someone', icon: 'person-add', onPress: () => setAdding(true) }}
      >
        {(staff) => (
          <>
            <TeamSummary staff={staff} />
            {renderRoles(staff)}
          </>
        )}
      </ShelfScreen>
      {adding && <AddStaffSheet onClose={() => setAdding(false)} />}
      {opened && <MemberSheet member={opened} onClose={() => setOpened(null)} />}
    </>
  );
}

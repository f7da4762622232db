import { useNavigation, useNavigationState } from '@react-navigation/native';
import Button from '../../../components/Button';
import Row from '../../../components/Row';

/** Leads back to whatever the customer bought the pass for, or on to their schedule. */
export default function ReceiptActions({ type, scheduleRuns }) {
  const navigation = useNavigation();
  const wasAddingExtra = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'AddExtra'),
  );
  const openSchedule = () => navigation.popTo('Schedule', { type });

  if (wasAddingExtra) {
    const resume = () => navigation.popTo('AddExtra', undefined, { merge: true });
    return <Button label="Finish my extra delivery" onPress={resume} />;
  }
  if (!scheduleRuns) {
    return <Button icon="calendar" label="Set up my schedule" onPress={openSchedule} />;
  }
  return (
    <Row align="stretch">
      <Button grow kind="soft" label="My schedule" onPress={openSchedule} />
      <Button grow label="Done" onPress={navigation.goBack} />
    </Row>
  );
}

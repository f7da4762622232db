import { useNavigation } from '@react-navigation/native';
import EmptyState from './EmptyState';
import Loaded from './Loaded';
import Screen from './Screen';
import SkeletonForm from './SkeletonForm';

/** Calls `children(record, title)` with the record `id` of `query`, or with none for a new `thing`. */
export default function RecordLoader({ query, id, thing, children }) {
  const navigation = useNavigation();
  const title = `${id ? 'Edit' : 'New'} ${thing}`;
  const record = query.data?.find((one) => one.id === id);
  if (record || !id) return children(record, title);

  return (
    <Screen title={title}>
      <Loaded queries={[query]} skeleton={<SkeletonForm />}>
        {() => (
          <EmptyState
            icon="help-circle-outline"
            title={`No such ${thing}`}
            message="The link that brought you here may be out of date."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </Loaded>
    </Screen>
  );
}

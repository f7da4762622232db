import { useNavigation } from '@react-navigation/native';
import { avoidedInWords } from '#domain/menu/clashes';
import ListRow from '../../../components/ListRow';
import { useProfile } from '../../../hooks/useProfile';

export default function AvoidRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="shield-checkmark-outline"
      title="What I avoid"
      detail={avoidedInWords(useProfile()) ?? "Tell us, and we'll flag any dish that has it"}
      onPress={() => navigation.navigate('Avoid')}
    />
  );
}

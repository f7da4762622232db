import { StyleSheet } from 'react-native';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import Cutoffs from './Cutoffs';

export default function Topic({ topic, open, onPress }) {
  const { icon, tone, question, answer, withCutoffs } = topic;
  return (
    <>
      <ListRow
        role="button"
        aria-expanded={open}
        icon={icon}
        tone={tone}
        title={question}
        onPress={onPress}
      >
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} />
      </ListRow>
      {open && (
        <Stack gap={8} style={styles.answer}>
          <Text color="soft">{answer}</Text>
          {withCutoffs && <Cutoffs />}
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answer: { paddingBottom: 14 },
});

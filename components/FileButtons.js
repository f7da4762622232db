import { StyleSheet } from 'react-native';
import { useFileActions } from '../hooks/useFileActions';
import Button from './Button';
import Row from './Row';

/** Share and Download for what `getFile` gives. Other props go to both. */
export default function FileButtons({ getFile, ...both }) {
  const { download, share } = useFileActions(getFile);
  const propsFor = ({ pending, run }) => ({
    busy: pending,
    onPress: run,
    style: styles.half,
    ...both,
  });
  return (
    <Row wrap>
      <Button label="Share" icon="share-outline" kind="soft" {...propsFor(share)} />
      <Button label="Download" icon="download-outline" {...propsFor(download)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: '48%', paddingHorizontal: 12 },
});

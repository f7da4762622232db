import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { getFontScale } from '../../../utils/fontScale';

/** At a large font scale it is an icon alone, which leaves the work bar's width to the main button. */
export default function RidersButton({ onPress }) {
  return getFontScale() > 1.15 ? (
    <IconButton tinted icon="bicycle" color="link" label="Riders" onPress={onPress} />
  ) : (
    <Button compact kind="soft" label="Riders" onPress={onPress} />
  );
}

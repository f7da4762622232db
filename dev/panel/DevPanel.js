import { useEffect, useState } from 'react';
import Icon from '../../components/Icon';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import { themedStyles } from '../../context/ThemeContext';
import { pretendSystem } from '../standIns/notifier';
import AirplaneSwitch from './AirplaneSwitch';
import ClockSection from './ClockSection';
import FeedSection from './FeedSection';
import PeopleSection from './PeopleSection';
import RideSection from './RideSection';
import TextMessageToast from './TextMessageToast';
import { usePulse } from './usePulse';

export default function DevPanel({ airplaneMode, call, functionsUrl }) {
  const styles = useStyles();
  const text = usePulse(functionsUrl);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  useEffect(() => pretendSystem.onSettingsOpened(() => setOpen(true)), []);

  return (
    <>
      <Touchable
        testID="dev-handle"
        aria-label="Dev panel"
        hitSlop={{ left: 12 }}
        onPress={() => setOpen(true)}
        style={styles.handle}
      >
        <Icon name="ellipsis-vertical" size={13} color="card" />
      </Touchable>
      {text && <TextMessageToast key={text} body={text} />}
      {open && (
        <Sheet title="Dev panel" subtitle="Not part of the released app" onClose={close}>
          <PeopleSection call={call} onDone={close} />
          <AirplaneSwitch airplaneMode={airplaneMode} />
          <ClockSection call={call} />
          <RideSection call={call} onDone={close} />
          <FeedSection call={call} onDone={close} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // Narrower than the gutter, so that it covers nothing.
  handle: {
    position: 'absolute',
    right: 0,
    top: '44%',
    width: 14,
    height: 56,
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: colors.soft,
    opacity: 0.6,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

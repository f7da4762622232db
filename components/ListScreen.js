import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { View } from 'react-native';
import { GAP } from '../utils/theme';
import Loaded from './Loaded';
import ScreenFrame, { useContentStyle } from './ScreenFrame';

const Gap = () => <View style={{ height: GAP }} />;
const idOf = ({ id }) => id;

/**
 * A page that is one long list; `list` is the FlashList's props. While it has no rows it shows
 * `queries` loading or failing, and then `empty`.
 */
export default function ListScreen({ list, queries, skeleton, empty, ...frame }) {
  const content = useContentStyle(frame);
  const defaultRef = useRef(null);
  const ref = list.ref ?? defaultRef;
  return (
    <ScreenFrame scrollRef={ref} {...frame}>
      <FlashList
        ref={ref}
        tabIndex={0}
        keyExtractor={idOf}
        ItemSeparatorComponent={Gap}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={content}
        ListEmptyComponent={
          <Loaded queries={queries} skeleton={skeleton}>
            {() => empty}
          </Loaded>
        }
        {...list}
      />
    </ScreenFrame>
  );
}

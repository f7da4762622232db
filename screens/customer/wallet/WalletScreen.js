import { useRef, useState } from 'react';
import Button from '../../../components/Button';
import ChipGroup from '../../../components/ChipGroup';
import EmptyState from '../../../components/EmptyState';
import ListScreen from '../../../components/ListScreen';
import { useInvoiceShelf } from './useInvoiceShelf';
import { usePassShelf } from './usePassShelf';
import { usePurchaseShelf } from './usePurchaseShelf';

export default function WalletScreen({ navigation }) {
  const scroller = useRef(null);
  const [shown, setShown] = useState('Passes');
  const shelves = {
    Passes: usePassShelf(),
    Purchases: usePurchaseShelf(),
    Invoices: useInvoiceShelf(),
  };
  const { list, queries, skeleton, empty } = shelves[shown];
  const isEmpty = empty && queries.every(({ data }) => data) && !list.data.length;
  const buy = { label: 'Buy pass', onPress: () => navigation.navigate('BuyPass') };

  function show(name) {
    scroller.current.scrollToOffset({ offset: 0, animated: false });
    setShown(name);
  }

  return (
    <ListScreen
      title="Wallet"
      aside={!isEmpty && <Button compact kind="outline" icon="add" {...buy} />}
      pinned={
        <ChipGroup
          fill
          label="Show"
          options={Object.keys(shelves).map((name) => ({ value: name, label: name }))}
          value={shown}
          onChange={show}
        />
      }
      queries={queries}
      skeleton={skeleton}
      empty={empty && <EmptyState {...empty} action={buy} />}
      list={{ ...list, ref: scroller }}
    />
  );
}

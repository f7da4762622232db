import { useState } from 'react';
import EmptyState from '../../../components/EmptyState';
import ListScreen from '../../../components/ListScreen';
import VoidSheet from '../../../components/VoidSheet';
import { usePaymentReviews } from '../../../hooks/useSales';
import ReviewCard from './ReviewCard';
import ReviewSkeleton from './ReviewSkeleton';

export default function PaymentReviewsScreen() {
  const reviews = usePaymentReviews();
  const [voiding, setVoiding] = useState(null);
  return (
    <>
      <ListScreen
        title="Payments to review"
        queries={[reviews]}
        skeleton={<ReviewSkeleton />}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="good"
            title="Every payment adds up"
            message="One that is made twice, or for the wrong amount, will wait for you here."
          />
        }
        list={{
          data: [...(reviews.data ?? [])].sort((a, b) => a.createdAt - b.createdAt),
          renderItem: ({ item }) => <ReviewCard key={item.id} payment={item} onVoid={setVoiding} />,
        }}
      />
      {voiding && <VoidSheet {...voiding} onClose={() => setVoiding(null)} />}
    </>
  );
}

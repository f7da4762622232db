import { KEEP_DAYS } from '#domain/accounts/privacy';
import { counted } from '#domain/wording';
import Button from '../../../components/Button';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Loaded from '../../../components/Loaded';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import SkeletonBanner from '../../../components/SkeletonBanner';
import SkeletonCards from '../../../components/SkeletonCards';
import SkeletonRow from '../../../components/SkeletonRow';
import { useConfirm } from '../../../context/OverlayContext';
import { useDeletionPreview, useRequestDeletion } from '../../../hooks/usePrivacy';
import { useRole } from '../../../hooks/useProfile';
import PassesAtStake from './PassesAtStake';
import WhatHappens from './WhatHappens';

const SKELETON = (
  <>
    <SkeletonBanner>
      <SkeletonRow />
    </SkeletonBanner>
    <SkeletonCards heights={[280]} />
  </>
);

const questionOf = ({ credits }) => ({
  danger: true,
  icon: 'trash',
  title: 'Delete your account?',
  message: `Unless you sign in within ${KEEP_DAYS} days, it is gone for good${credits ? `, with your ${counted(credits, 'credit')}` : ''}.`,
  yes: 'Yes, delete it',
  no: 'No, keep it',
});

export default function DeleteAccountScreen({ navigation: { navigate } }) {
  const query = useDeletionPreview();
  const isCustomer = useRole() === 'customer';
  const deletion = useRequestDeletion();
  const confirm = useConfirm();

  async function ask() {
    if (await confirm(questionOf(query.data))) deletion.run();
  }

  const button = (
    <Button
      needsConnection
      kind="danger"
      label="Delete my account"
      disabled={!query.data || Boolean(query.data.obstacle)}
      busy={deletion.pending}
      onPress={ask}
    />
  );

  return (
    <Screen title="Delete account" footer={button}>
      <Loaded queries={[query]} skeleton={SKELETON}>
        {(preview) => (
          <>
            {Boolean(preview.obstacle) && (
              <Notice tone="warning" title="You can't delete it yet" message={preview.obstacle} />
            )}
            {preview.openPayments > 0 && (
              <Notice
                tone="warning"
                title="We are still checking a payment"
                message="If the money arrives after you leave, the kitchen is asked to refund it."
              />
            )}
            <PassesAtStake preview={preview} fate="would be lost with your account" />
            {isCustomer && !preview.credits && (
              <Notice tone="good" message="You have no credits to lose." />
            )}
            <WhatHappens preview={preview} />
            <Section title="Before you go">
              <ListCard>
                {isCustomer && preview.cancelled > 0 && (
                  <ListRow
                    icon="pause"
                    title="Only need a break?"
                    detail="Pause or stop your schedule instead"
                    onPress={() => navigate('Schedule')}
                  />
                )}
                <ListRow
                  icon="download"
                  title="Take a copy of your data"
                  detail="You can't get one afterwards"
                  onPress={() => navigate('MyData')}
                />
              </ListCard>
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

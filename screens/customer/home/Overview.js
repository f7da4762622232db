import { nextDeliveries } from '#domain/fulfilment/orders';
import { promptsOf } from '#domain/booking/prompts';
import ListCard from '../../../components/ListCard';
import FollowingDelivery from './FollowingDelivery';
import IdleCard from './IdleCard';
import NextDelivery from './NextDelivery';
import PassTiles from './PassTiles';
import PromptNotice from './PromptNotice';
import Shortcuts from './Shortcuts';
import TapGuard from './TapGuard';
import WeekStrip from './WeekStrip';

/** Home for anyone who has, or once had, a pass. */
export default function Overview({ book, world }) {
  const coming = nextDeliveries(book.deliveries, world.now);
  const [next, ...following] = coming;
  const prompts = promptsOf(book, world);
  return (
    <>
      {next ? (
        <TapGuard showing={coming.map(({ id }) => id).join()}>
          <NextDelivery delivery={next} />
          {following.length > 0 && (
            <ListCard testID="following-deliveries">
              {following.map((delivery) => (
                <FollowingDelivery key={delivery.id} delivery={delivery} />
              ))}
            </ListCard>
          )}
        </TapGuard>
      ) : (
        <IdleCard prompt={prompts[0]} book={book} />
      )}
      {prompts.slice(next ? 0 : 1).map((prompt) => (
        <PromptNotice key={prompt.kind + prompt.type} prompt={prompt} />
      ))}
      <WeekStrip book={book} world={world} nextDate={next?.date} />
      <PassTiles book={book} now={world.now} />
      <Shortcuts />
    </>
  );
}

import { creditsOf, livePasses } from '#domain/booking/book';
import { BOWL_TYPES } from '#domain/bowls';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import PassTile from './PassTile';

/** The passes that still have meals to come. */
export default function PassTiles({ book, now }) {
  const tiles = BOWL_TYPES.flatMap((type) => livePasses(book, type, now))
    .map((pass) => ({ pass, credits: creditsOf(pass, book.deliveries, now) }))
    .filter(({ credits }) => credits.left + credits.booked > 0);
  if (!tiles.length) return null;
  return (
    <Section title={tiles.length > 1 ? 'Your passes' : 'Your pass'}>
      <Row align="stretch" wrap>
        {tiles.map((tile) => (
          <PassTile key={tile.pass.id} {...tile} />
        ))}
      </Row>
    </Section>
  );
}

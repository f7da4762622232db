import { creditsOf, livePasses } from '#domain/booking/book';
import { BOWL_TYPES } from '#domain/bowls';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import PassTile from './PassTile';

/** The passes with meals to come, or else the last one, so that its statement is a tap away. */
export default function PassTiles({ book, now }) {
  const tileOf = (pass) => ({ pass, credits: creditsOf(pass, book.deliveries, now) });
  const running = BOWL_TYPES.flatMap((type) => livePasses(book, type, now))
    .map(tileOf)
    .filter(({ credits }) => credits.left + credits.booked > 0);
  const tiles = running.length ? running : [tileOf(book.passes[0])];
  return (
    <Section title={['Your last pass', 'Your pass'][running.length] ?? 'Your passes'}>
      <Row align="stretch" wrap>
        {tiles.map((tile) => (
          <PassTile key={tile.pass.id} now={now} isFullWidth={tiles.length === 1} {...tile} />
        ))}
      </Row>
    </Section>
  );
}

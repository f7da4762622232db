import IconButton from './IconButton';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

/** A week or a month between two arrows. `back` and `forward` are the props of their buttons. */
export default function PeriodStepper({ title, detail, back, forward, style }) {
  return (
    <Row style={style}>
      <IconButton icon="chevron-back" {...back} />
      <Stack gap={0} aria-live="polite" grow>
        <Text type={detail ? 'title' : 'heading'} align="center">
          {title}
        </Text>
        {Boolean(detail) && (
          <Text type="small" color="soft" align="center">
            {detail}
          </Text>
        )}
      </Stack>
      <IconButton icon="chevron-forward" {...forward} />
    </Row>
  );
}

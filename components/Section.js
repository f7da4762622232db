import Row from './Row';
import Stack from './Stack';
import Text from './Text';

/** A subhead over its content. `aside` is a short text, or anything else, at the right. */
export default function Section({ title, aside, children }) {
  return (
    <Stack gap={10} style={{ marginTop: 2 }}>
      <Row justify="space-between" gap={6} wrap>
        <Text type="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {typeof aside === 'string' ? (
          <Text type="small" color="soft">
            {aside}
          </Text>
        ) : (
          aside
        )}
      </Row>
      {children}
    </Stack>
  );
}

import Button from '../../components/Button';

/** A button for a thumb, with a bag in the other hand. */
export default function BigButton({ style, ...props }) {
  return <Button haptic style={[{ minHeight: 60 }, style]} {...props} />;
}

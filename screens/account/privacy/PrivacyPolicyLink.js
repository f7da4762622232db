import Button from '../../../components/Button';
import { useServices } from '../../../context/PlatformContext';
import { useReach } from '../../../hooks/useReach';

/** Links to the `PRIVACY_POLICY_URL` setting. Renders nothing in a build without it. */
export default function PrivacyPolicyLink() {
  const { openWebPage } = useReach();
  const { privacyPolicyUrl } = useServices();
  if (!privacyPolicyUrl) return null;
  return (
    <Button
      role="link"
      kind="quiet"
      icon="open-outline"
      label="Privacy policy"
      onPress={() => openWebPage(privacyPolicyUrl)}
    />
  );
}

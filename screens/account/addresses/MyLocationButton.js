import { useMutation } from '@tanstack/react-query';
import { isInCity } from '#domain/city';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import { useServices } from '../../../context/PlatformContext';

const TROUBLES = {
  denied: "Katori isn't allowed to see your location. The typed address is all we need.",
  lost: "We couldn't tell where you are. The typed address is all we need.",
  away: "You seem to be outside Ahmedabad, so we haven't pinned this spot.",
};

/** `children` sit beside the button. */
export default function MyLocationButton({ onFound, children }) {
  const { location } = useServices();
  const { mutate, data, isError, isPending } = useMutation({
    async mutationFn() {
      if (!(await location.askPermission())) return 'denied';
      const position = await location.current();
      if (!isInCity(position)) return 'away';
      onFound(position);
      return 'found';
    },
  });
  const trouble = TROUBLES[isError ? 'lost' : data];

  return (
    <>
      {trouble && <Notice tone="warning" message={trouble} />}
      <Row gap={8} wrap>
        <Button
          compact
          kind="soft"
          icon="navigate"
          label="Use my location"
          busy={isPending}
          onPress={mutate}
          style={{ flexGrow: 1 }}
        />
        {children}
      </Row>
    </>
  );
}

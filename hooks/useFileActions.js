import { Refusal } from '#domain/refusal';
import { useToast } from '../context/OverlayContext';
import { useServices } from '../context/PlatformContext';
import { useAction } from './useAction';

const failWith = (message) => () => {
  throw new Refusal('file', message);
};

/**
 * `download` and `share` actions, with their toasts. `getFile()` gives, or promises,
 * `{ name, mimeType }` with either `base64` or `text`.
 */
export function useFileActions(getFile) {
  const { files } = useServices();
  const toast = useToast();

  const download = useAction(async (input) => {
    const file = await getFile(input);
    const saved = await files
      .download(file)
      .catch(failWith("We couldn't save the file there. Try another folder."));
    if (saved) toast({ message: `Saved ${file.name}` });
  });

  const share = useAction(async (input) =>
    files
      .share(await getFile(input))
      .catch(failWith("We couldn't share the file. Try downloading it.")),
  );

  return { download, share };
}

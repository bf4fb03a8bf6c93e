import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Notice } from './Notice';

/** Explains a failed mutation. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }) {
  const getErrorMessage = useErrorMessage();
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}

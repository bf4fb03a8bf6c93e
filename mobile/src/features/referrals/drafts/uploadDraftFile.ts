import { referralApi, type ReferralFile } from '@buriti/contracts/api/referrals';
import { IDEMPOTENCY_KEY_HEADER } from '@buriti/contracts/headers';
import { ApiError } from '../../../api/ApiError';
import type { ApiClient } from '../../../api/client';
import type { Device } from '../../../device/device';
import type { FileUpload } from '../../../device/draftFiles';

const STALL_TIMEOUT_MS = 20_000;
/** Progress reaches 100 % when the last byte enters the system's send buffer, which is slow to drain on a weak signal. */
const RESPONSE_TIMEOUT_MS = 60_000;

export interface SendContext {
  api: ApiClient;
  device: Device;
  signal: AbortSignal;
}

/** Times out only when progress stops, so that a slow upload can take as long as it needs. */
async function transferFile({ device, signal }: SendContext, upload: Omit<FileUpload, 'signal'>) {
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
  function handleProgress(fraction: number) {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortUpload, fraction < 1 ? STALL_TIMEOUT_MS : RESPONSE_TIMEOUT_MS);
    upload.onProgress(fraction);
  }

  signal.addEventListener('abort', abortUpload);
  if (signal.aborted) abortUpload();
  try {
    return await device.draftFiles.uploadFile({
      ...upload,
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } catch (error) {
    if (signal.aborted) throw error;
    const code = controller.signal.aborted ? 'timeout' : 'network';
    device.crashReporter.reportFailedCall({ route: `POST ${referralApi.uploadFile.path}`, code });
    device.network.checkReachability();
    throw new ApiError(code);
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortUpload);
  }
}

function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // A proxy or a captive portal responds with HTML.
    return null;
  }
}

export async function uploadDraftFile(
  context: SendContext,
  referralId: string,
  upload: Pick<FileUpload, 'fileName' | 'onProgress'>,
): Promise<ReferralFile> {
  const { api, device } = context;
  const endpoint = referralApi.uploadFile;
  if (!(await device.draftFiles.getFileUri(upload.fileName))) throw new ApiError('file_corrupt');

  const { url, headers } = api.getRequestTarget(endpoint, { id: referralId });
  const target = { url, headers: { ...headers, [IDEMPOTENCY_KEY_HEADER]: upload.fileName } };
  const { status, body } = await transferFile(context, { ...upload, target });
  if (status >= 400) throw api.createFailure(endpoint, status, parseBody(body));

  const response = endpoint.response.safeParse(parseBody(body));
  if (!response.success) throw new ApiError('network');
  return response.data.data;
}

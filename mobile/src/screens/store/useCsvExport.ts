import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { type ApiMutation, useApiMutation } from '../../hooks/useApiMutation';
import { getErrorMessage } from '../../services/apiError';

/** Downloads a CSV file and opens the share sheet with it. */
export function useCsvExport(fileName: string, fetchCsv: () => Promise<string>): ApiMutation<void> {
  const { sharing } = useDevice();
  const { showError } = useToast();
  return useApiMutation({
    async mutationFn() {
      // Decoding the response can drop the byte-order mark, which Excel needs to read accents.
      const content = (await fetchCsv()).replace(/^\uFEFF?/, '\uFEFF');
      await sharing.shareFile({ name: fileName, mimeType: 'text/csv', content });
    },
    onError: (error) => showError(getErrorMessage(error)),
  });
}

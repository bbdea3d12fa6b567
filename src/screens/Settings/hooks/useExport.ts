import { useEffect, useRef, useState } from 'react';

import { useCreateExportLinkMutation } from '@/api/generated';
import { useMember } from '@/session/hooks';
import { toLocalDate } from '@/utils/dates';

const EXPORT_DIRECTORY = 'exports';

interface DataExport {
  exportData: () => Promise<void>;
  isExporting: boolean;
  error: unknown;
}

/** Downloads her archive and opens the share sheet. Leaving the screen cancels the download. */
export function useExport(): DataExport {
  const { files, outbox, services } = useMember();
  const [createExportLink] = useCreateExportLinkMutation();
  const [isExporting, setIsExporting] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  async function exportData() {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const path = `${EXPORT_DIRECTORY}/bluebell-${toLocalDate(services.clock.now())}.zip`;
    setError(null);
    setIsExporting(true);
    try {
      await outbox.flush();
      // An archive is removed by the next export, because Android reads it after the share sheet closes.
      await files.remove(EXPORT_DIRECTORY);
      const { url } = await createExportLink().unwrap();
      await files.download(url, path, { signal });
      const uri = await files.getUri(path);
      if (uri && !signal.aborted) await services.sharing.shareFile(uri, 'application/zip');
    } catch (exportError) {
      setError(exportError);
    } finally {
      setIsExporting(false);
    }
  }

  return { exportData, isExporting, error };
}

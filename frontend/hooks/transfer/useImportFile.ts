import type { ImportOptions } from '@hub/domain/transfer/preview';
import { IMPORT_LIMITS } from '@hub/domain/transfer/vocabulary';
import { useMutation } from '@tanstack/react-query';
import { previewImport, type Reading } from '@/services/api/transfer';
import { pickDocument, type PickedDocument } from '@/services/platform/pickDocument';
import { currentApi } from '../account/useAccount';
import { showFailure } from '../shared/failures';

interface Attempt {
  file: PickedDocument;
  options: ImportOptions;
}

async function read({ file, options }: Attempt): Promise<Reading> {
  if (file.size > IMPORT_LIMITS.bytes)
    return { refusal: { code: 'file_too_large', message: '', limit: IMPORT_LIMITS.bytes } };
  return previewImport(currentApi(), await file.read(), options);
}

/** The picked file and the server's reading of it. Each answer has it read again. */
export function useImportFile() {
  const { mutate, variables, data, error, isPending, reset } = useMutation({
    mutationFn: read,
    networkMode: 'always',
    gcTime: 0,
  });
  const reread = (options: ImportOptions) => variables && mutate({ file: variables.file, options });
  return {
    fileName: variables?.file.name,
    options: variables?.options ?? {},
    preview: data?.preview,
    refusal: data?.refusal,
    failure: error,
    busy: isPending,
    pick: () => void pickDocument().then((file) => file && mutate({ file, options: {} }), showFailure),
    answer: (change: ImportOptions) => reread({ ...variables?.options, ...change }),
    /** Answers about one sheet say nothing of another. */
    openSheet: (sheet: string) => reread({ sheet }),
    close: reset,
  };
}

export type ImportFile = ReturnType<typeof useImportFile>;

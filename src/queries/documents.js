import {queryOptions, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {formatLetterText, getDocumentContent} from '../documents/content';
import {fitDocument, printDocument} from '../documents/fit';
import {useServices} from '../services/ServicesContext';

const FIT_CACHE_TIME_MS = 30 * 60 * 1000;

function createFitQueryOptions(pdf, content) {
  return queryOptions({
    // The content is the key, so any decision or layout change gives a new fit.
    queryKey: ['documentFits', content],
    queryFn: async () => ({content, ...(await fitDocument(pdf, content))}),
    staleTime: Infinity,
    gcTime: FIT_CACHE_TIME_MS,
    networkMode: 'always',
    retry: false,
    meta: {isPersisted: false},
  });
}

/** Fits one document of a ready draft on the device. The data is `{content, pageStyle, pageCount}`. */
export function useDocumentFitQuery(draft, kind) {
  const {pdf} = useServices();
  return useQuery({
    ...createFitQueryOptions(pdf, getDocumentContent(draft, kind)),
    placeholderData: previous => (previous?.content.kind === kind ? previous : undefined),
  });
}

/** The mutation takes the format: 'pdf', 'word' or 'text'. Only 'word' needs a connection. */
export function useExportDocumentMutation(draft, kind) {
  const {api, clipboard, pdf, sharing} = useServices();
  const queryClient = useQueryClient();

  async function exportDocument(format) {
    if (format === 'text') {
      return clipboard.setText(formatLetterText(draft));
    }
    const content = getDocumentContent(draft, kind);
    const {pageStyle} = await queryClient.fetchQuery(createFitQueryOptions(pdf, content));
    if (format === 'word') {
      return sharing.shareBase64(
        await api.exportWordDocument({draftId: draft.id, kind, pageStyle}),
      );
    }
    const {file} = await printDocument(pdf, content, pageStyle);
    return sharing.shareFile(file);
  }

  return useMutation({mutationFn: exportDocument});
}

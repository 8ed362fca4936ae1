export const PDF_ENDPOINT = '/__pdf';
export const PAGE_COUNT_HEADER = 'X-Page-Count';

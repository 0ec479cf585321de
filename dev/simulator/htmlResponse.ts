import type { SimulatorResponse } from './SimulatedDevice';

/** A page from nginx, which fronts the API on both platforms. */
export function createHtmlResponse(status: number, reason: string): SimulatorResponse {
  const title = `${status} ${reason}`;
  const body = `<html>\n<head><title>${title}</title></head>\n<body>\n<center><h1>${title}</h1></center>\n<hr><center>nginx</center>\n</body>\n</html>\n`;
  return { status, headers: { 'content-type': 'text/html' }, body };
}

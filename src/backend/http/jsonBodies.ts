import type { Api } from './api';

/** Clients disagree on the content type of a request with no body, so it is ignored: a body is JSON or absent. */
export function readBodiesAsJson(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') done(null, undefined);
    else parseJson(request, text, done);
  });
}

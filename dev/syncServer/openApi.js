import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import openApi from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));
ajv.addSchema(openApi, 'api');

/** Returns ajv's errors, or null if the operation does not document `location`. */
function validate({ method, path }, location, body) {
  const pointer = ['paths', path, method.toLowerCase(), ...location]
    .concat('content', 'application/json', 'schema')
    .map(segment => String(segment).replaceAll('/', '~1'))
    .join('/');
  const isValid = ajv.getSchema(`api#/${pointer}`);
  if (!isValid) {
    return null;
  }
  return isValid(body) ? [] : isValid.errors;
}

/** Returns the messages by field path, in the shape of the API's `fields`. */
export function getRequestErrors(request) {
  const errors = validate(request, ['requestBody'], request.body) ?? [];
  return Object.fromEntries(
    errors.map(({ instancePath, params, message }) => {
      const path = [...instancePath.split('/'), params.missingProperty];
      return [path.filter(Boolean).join('.') || 'body', [message]];
    }),
  );
}

export function getResponseErrors(request, { status, body }) {
  return (
    validate(request, ['responses', status], body) ?? [
      `${request.method} ${request.path} does not document status ${status}`,
    ]
  );
}

import { getUserMessage } from '../utils/errors';

/** The base query of endpoints declared as `query: argument => services => promise`. */
export async function runServiceQuery(readData, { extra: services, signal }) {
  try {
    return { data: await readData(services, signal) };
  } catch (error) {
    return { error: { code: error.code, userMessage: getUserMessage(error) } };
  }
}

import { fileURLToPath } from 'node:url';
import { dereference } from '@apidevtools/json-schema-ref-parser';

const API_SPEC_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));
const METHODS = ['get', 'put', 'post', 'patch', 'delete'];

/** Returns each operation of `openapi.yaml` with its `method`, `path` and all its `parameters`. */
export async function listOperations() {
  const { paths } = await dereference(API_SPEC_PATH);
  return Object.entries(paths).flatMap(([path, item]) =>
    METHODS.filter((method) => item[method]).map((method) => ({
      ...item[method],
      method,
      path,
      parameters: [...(item.parameters ?? []), ...(item[method].parameters ?? [])],
    })),
  );
}
